import { fireEventAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { LIGHT_PALETTE } from '../../../src/core/theme/palette';
import { TEXT_STYLES } from '../../../src/core/theme/textStyles';
import { signUpTeamWithJob } from '../../helpers/jobTeam';
import { renderApp } from '../../helpers/renderApp';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectText,
  expectTexts,
  fillField,
  fillFields,
  pressButton,
  pressButtons,
  pressControl,
} from '../../helpers/userActions';

const server = setUpTestServer();
let owner;
let member;

beforeEach(async () => {
  ({ owner, member } = await signUpTeamWithJob(server));
});

function renderAsOwner(url, services = undefined) {
  return renderApp({ server, account: owner, url, services });
}

describe('toolkit', () => {
  it('offers a member the calculators and no invoices', async () => {
    await renderApp({ server, account: member, url: '/toolkit' });

    await expectTexts('Diameter calculator', 'Log weight estimator');
    expect(screen.queryByText('Invoices')).not.toBeOnTheScreen();
  });
});

describe('diameter calculator', () => {
  it('shows the diameter, the radius and the height note while typing', async () => {
    await renderAsOwner('/diameter');

    await fillFields({ Circumference: '314.2', 'Height of measurement': '1.5 m' });

    await expectTexts('100.0 cm', 'Radius 50.0 cm · Measured at 1.5 m');
  });

  it('answers in inches when inches are chosen', async () => {
    await renderAsOwner('/diameter');

    await pressControl('radio', 'Inches');
    await fillField('Circumference', '100');

    await expectText('31.8 in');
  });

  it('asks to check a circumference that is out of range', async () => {
    await renderAsOwner('/diameter');

    await fillField('Circumference', '5001');

    await expectText('Check the circumference');
  });

  it('shrinks the result when the keyboard leaves 352 dp', async () => {
    const keyboardState = { isVisible: true, height: Dimensions.get('window').height - 352 };
    await renderAsOwner('/diameter');
    await fillField('Circumference', '100');
    expect(screen.getByText('31.8 cm')).toHaveStyle(TEXT_STYLES.display);

    await useKeyboardState.withImplementation(
      (selector) => selector(keyboardState),
      () => fillField('Circumference', '314.2'),
    );

    expect(screen.getByText('100.0 cm')).toHaveStyle(TEXT_STYLES.largeTitle);
  });
});

describe('log weight estimator', () => {
  async function selectEnglishOak() {
    await pressButton(/^Species:/);
    await fillField('Search species', 'quercus robur');
    await pressButton(/^English oak/);
  }

  it('uses the density of the chosen species', async () => {
    await renderAsOwner('/log-weight');

    await selectEnglishOak();
    await fillFields({ Length: '2', 'Small end': '40', 'Large end': '50' });

    await expectTexts('374 kg', 'Volume 0.322 m³', 'Estimate', 'Weight at rest');
  });

  it('replaces a species with a custom density', async () => {
    await renderAsOwner('/log-weight');
    await selectEnglishOak();

    await pressButtons(/^Species:/, 'Custom density');
    await fillFields({ Density: '1,000', Length: '2,9', 'Small end': '40', 'Large end': '50' });

    await expectTexts('467 kg', 'Volume 0.467 m³');
  });

  it('lists a recent species first after a restart', async () => {
    const app = await renderAsOwner('/log-weight');
    await selectEnglishOak();
    await app.closeApp();

    await renderAsOwner('/log-weight', app.services);
    await pressButton(/^Species:/);

    expect(screen.getAllByText(/ · .* kg\/m³$/)[0]).toHaveTextContent(/^Quercus robur/);
  });

  it('takes feet and inches and adds pounds with the imperial setting', async () => {
    const services = createFakeServices({ apiUrl: server.url });
    services.locale = { ...services.locale, isMetric: false };
    await renderAsOwner('/log-weight', services);

    await fillFields({ Density: '1000', 'Length, feet': '6', 'Length, inches': '6' });
    await fillFields({ 'Small end': '16', 'Large end': '20' });

    await expectTexts('329 kg', '726 lb');
  });

  it('marks a low value as an error only once the field loses focus', async () => {
    const errorStyle = { color: LIGHT_PALETTE.tones.danger.text };
    await renderAsOwner('/log-weight');
    await fireEventAsync(screen.getByLabelText('Density'), 'focus');
    await fillField('Density', '10');
    expect(screen.getByText(/^Enter 200/)).not.toHaveStyle(errorStyle);

    await fireEventAsync(screen.getByLabelText('Density'), 'blur');

    expect(screen.getByText(/^Enter 200/)).toHaveStyle(errorStyle);
  });
});
