import * as appTextModule from '../../src/components/AppText';

/** Records each render of `AppText` in the tests of the enclosing `describe`. */
export function setUpTextRenderSpy() {
  let spy;
  beforeEach(() => {
    spy = jest.spyOn(appTextModule, 'AppText');
  });
  afterEach(() => spy.mockRestore());

  return {
    clearRenderedTexts: () => spy.mockClear(),
    /** Returns one entry per render. */
    listRenderedTexts: (pattern) =>
      spy.mock.calls.map(([{ children }]) => String(children)).filter((text) => pattern.test(text)),
  };
}
