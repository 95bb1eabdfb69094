import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Print from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { MAX_PHOTO_BYTES } from '../../../src/domain/limits';
import { documentPicker } from '../../../src/services/device/documentPicker';
import { fileSharer } from '../../../src/services/device/fileSharer';
import { createPdfPrinter } from '../../../src/services/device/pdfPrinter';
import { photoPicker } from '../../../src/services/device/photoPicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function writeCacheFile(content) {
  const file = new File(Paths.cache, 'native-output');
  file.write(content);
  return { uri: file.uri };
}

function buildCodedError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe('pdfPrinter', () => {
  const REQUEST = {
    html: '<p>Oak</p>',
    fileName: 'PF-0001.pdf',
    pageWidthPt: 595.28,
    pageHeightPt: 841.89,
    marginPt: 36,
  };

  beforeEach(() =>
    Print.printToFileAsync.mockImplementation(async ({ html }) => writeCacheFile(html)),
  );

  it('passes the page size and the margins in the form that the platform reads', async () => {
    await createPdfPrinter().createPdfFile(REQUEST);

    expect(Print.printToFileAsync).toHaveBeenCalledWith({
      width: 595,
      height: 842,
      ...Platform.select({
        ios: { html: '<p>Oak</p>', margins: { top: 36, right: 36, bottom: 36, left: 36 } },
        android: { html: '<p>Oak</p><style>@page { margin: 36pt; }</style>', textZoom: 100 },
      }),
    });
  });

  it('renames the file to fileName', async () => {
    expect(await createPdfPrinter().createPdfFile(REQUEST)).toMatch(/\/PF-0001\.pdf$/);
  });

  it('replaces a PDF with the same name', async () => {
    await createPdfPrinter().createPdfFile(REQUEST);
    const uri = await createPdfPrinter().createPdfFile({ ...REQUEST, html: '<p>Ash</p>' });

    expect(await new File(uri).text()).toContain('Ash');
  });

  describe('when the first of two prints hangs', () => {
    function startTwoPrints() {
      jest.useFakeTimers();
      Print.printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
      const { createPdfFile } = createPdfPrinter();
      return Promise.allSettled([createPdfFile(REQUEST), createPdfFile(REQUEST)]);
    }

    it('does not start the second before the timeout', async () => {
      startTwoPrints();
      await jest.advanceTimersByTimeAsync(29_000);

      expect(Print.printToFileAsync).toHaveBeenCalledTimes(1);
    });

    it('rejects only the first after the timeout', async () => {
      const pendingResults = startTwoPrints();
      await jest.advanceTimersByTimeAsync(30_000);

      expect(await pendingResults).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
    });
  });

  it('resolves when the preview is closed without printing', async () => {
    Print.printAsync.mockRejectedValueOnce(buildCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(createPdfPrinter().previewPdfFile('file:///a.pdf')).resolves.toBeUndefined();
  });

  it('rejects when the preview cannot open', async () => {
    Print.printAsync.mockRejectedValueOnce(buildCodedError('ERR_INVALID_URL'));

    await expect(createPdfPrinter().previewPdfFile('file:///a.pdf')).rejects.toThrow(
      'ERR_INVALID_URL',
    );
  });
});

describe('fileSharer', () => {
  it('passes the MIME type', async () => {
    await fileSharer.shareFile('file:///a.csv', 'text/csv');

    expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', { mimeType: 'text/csv' });
  });

  it('resolves when the share sheet is already open', async () => {
    shareAsync.mockRejectedValueOnce(buildCodedError('ERR_SHARING_IN_PROGRESS'));

    await expect(fileSharer.shareFile('file:///a.csv', 'text/csv')).resolves.toBeUndefined();
  });

  it('rejects when sharing fails', async () => {
    shareAsync.mockRejectedValueOnce(buildCodedError('ERR_SHARING_FAILED'));

    await expect(fileSharer.shareFile('file:///a.csv', 'text/csv')).rejects.toThrow(
      'ERR_SHARING_FAILED',
    );
  });
});

describe('documentPicker', () => {
  beforeEach(() => getDocumentAsync.mockResolvedValue({ canceled: true, assets: null }));

  it('offers files of every MIME type', async () => {
    await documentPicker.pickDocument();

    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  it('returns null when the user cancels', async () => {
    expect(await documentPicker.pickDocument()).toBeNull();
  });

  it('measures a file whose provider reports no size', async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ name: 'gear.csv', ...writeCacheFile('a,b') }],
    });

    expect(await documentPicker.pickDocument()).toMatchObject({
      fileName: 'gear.csv',
      sizeBytes: 3,
    });
  });
});

describe('photoPicker', () => {
  function mockPickedImage({ width = 800, height = 600, encodedSizesBytes = [3] } = {}) {
    const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
    for (const sizeBytes of encodedSizesBytes) {
      image.saveAsync.mockImplementationOnce(async () => writeCacheFile(new Uint8Array(sizeBytes)));
    }
    const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(context);
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] });
    return { image, context };
  }

  it.each([
    [4032, 3024, [{ width: 1600 }]],
    [3024, 4032, [{ height: 1600 }]],
    [1600, 900, []],
  ])(
    'limits the longer edge of a %i by %i image to 1,600 px',
    async (width, height, expectedSizes) => {
      const { context } = mockPickedImage({ width, height });

      await photoPicker.pickPhoto('library');

      expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
    },
  );

  it('re-encodes an image that needs no resizing', async () => {
    const { image } = mockPickedImage();

    await photoPicker.pickPhoto('library');

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('encodes again when the JPEG exceeds the size limit', async () => {
    mockPickedImage({ encodedSizesBytes: [MAX_PHOTO_BYTES + 1, 5] });

    expect((await photoPicker.pickPhoto('library')).jpegBytes).toHaveLength(5);
  });

  it('rejects when no quality fits the size limit', async () => {
    mockPickedImage({ encodedSizesBytes: [MAX_PHOTO_BYTES + 1, MAX_PHOTO_BYTES + 1] });

    await expect(photoPicker.pickPhoto('library')).rejects.toThrow(
      `exceeds ${MAX_PHOTO_BYTES} bytes`,
    );
  });

  it('returns cancelled when the user picks nothing', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhoto('library')).toEqual({ kind: 'cancelled' });
  });

  it('returns denied without the camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.pickPhoto('camera')).toEqual({ kind: 'denied' });
  });

  it('returns denied when the camera is denied storage access', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockRejectedValue(
      buildCodedError('ERR_USER_REJECTED_PERMISSIONS'),
    );

    expect(await photoPicker.pickPhoto('camera')).toEqual({ kind: 'denied' });
  });
});
