import { act, renderAsync, renderHookAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform, Text } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { FieldFrame } from '../../src/components/form/FieldFrame';
import { useFieldScrolling } from '../../src/components/form/useFieldScrolling';
import { ConfirmationProvider, useConfirmation } from '../../src/components/overlays/confirmation';
import { Overlay } from '../../src/components/overlays/Overlay';
import { OverlayHost } from '../../src/components/overlays/OverlayHost';
import { LIGHT_THEME } from '../../src/core/theme/appTheme';
import { ServicesContext } from '../../src/services/servicesContext';

jest.mock('expo-router', () => ({ useIsFocused: () => true, usePathname: () => '/' }));

function Providers({ children }) {
  return (
    <ServicesContext value={{}}>
      <ThemeProvider theme={LIGHT_THEME}>
        <OverlayHost>
          <ConfirmationProvider>{children}</ConfirmationProvider>
        </OverlayHost>
      </ThemeProvider>
    </ServicesContext>
  );
}

afterEach(() => jest.restoreAllMocks());

it('resolves an open confirmation with false when a second one replaces it', async () => {
  const confirmation = { title: 'Delete?', message: 'This is final.', confirmLabel: 'Delete' };
  const { result } = await renderHookAsync(useConfirmation, { wrapper: Providers });
  const handleFirstAnswer = jest.fn();

  await act(async () => void result.current(confirmation).then(handleFirstAnswer));
  await act(async () => void result.current(confirmation));

  expect(handleFirstAnswer).toHaveBeenCalledWith(false);
});

it('announces a field’s error with its label', async () => {
  await renderAsync(<FieldFrame label="Name" errorMessage="Fill this in" />, {
    wrapper: Providers,
  });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name: Fill this in');
});

it('scrolls to the field whose input is focused', async () => {
  const scrollViewRef = { current: { scrollTo: jest.fn() } };
  const { result } = await renderHookAsync(() => useFieldScrolling(scrollViewRef), {
    wrapper: Providers,
  });
  const { registry, fieldsRef, scrollToFocusedField } = result.current;
  fieldsRef.current = {};
  for (const [name, y] of Object.entries({ description: 0, unitPrice: 240 })) {
    registry.frames.set(name, { measureLayout: (_container, onSuccess) => onSuccess(0, y) });
    registry.inputs.set(name, { isFocused: () => name === 'unitPrice' });
  }

  scrollToFocusedField();

  expect(scrollViewRef.current.scrollTo).toHaveBeenCalledWith({ y: 240, animated: false });
});

it('sends Android’s Back to the top overlay after a lower one renders again', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const dismissTopOverlay = jest.fn();
  const buildOverlays = () => (
    <>
      <Overlay onDismiss={jest.fn()} />
      <Overlay onDismiss={dismissTopOverlay} />
    </>
  );
  const { rerenderAsync } = await renderAsync(buildOverlays(), { wrapper: Providers });
  await rerenderAsync(buildOverlays());

  const [, newestListener] = addEventListener.mock.lastCall;
  newestListener();

  expect(dismissTopOverlay).toHaveBeenCalledTimes(1);
});

describe('an overlay under another', () => {
  const buildOverlays = (hasTopOverlay) => (
    <>
      {hasTopOverlay && <Overlay />}
      <Overlay>
        <Text>Lower content</Text>
      </Overlay>
    </>
  );

  beforeEach(async () => {
    await renderAsync(buildOverlays(false), { wrapper: Providers });
    await screen.rerenderAsync(buildOverlays(true));
  });

  it('is hidden from screen readers', () => {
    expect(screen.queryByText('Lower content')).toBeNull();
  });

  it('is exposed again when the top one closes', async () => {
    await screen.rerenderAsync(buildOverlays(false));

    expect(screen.getByText('Lower content')).toBeOnTheScreen();
  });
});
