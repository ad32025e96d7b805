import { screen } from '@testing-library/react-native';

import { renderSettings } from '../premiumActions';
import { openTab, pressControl, renderApp } from '../renderApp';

async function renderPrivacyPolicy(configure) {
  const services = await renderSettings({ configure });
  await pressControl('Privacy policy');
  return services;
}

function requireConsentForm({ ads }) {
  ads.hasConsentForm = true;
}

test.each([
  ['en', 'Settings', 'Privacy policy', /Google AdMob supplies the ads/],
  ['ar', 'الإعدادات', 'سياسة الخصوصية', /تأتي الإعلانات من خدمة AdMob/],
])('the policy is readable offline in %s', async (language, tabName, title, expectedText) => {
  await renderApp({ language, configure: ({ device }) => device.setOnline(false) });
  await openTab(tabName);

  await pressControl(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the policy links to its published copy', async () => {
  const { device } = await renderPrivacyPolicy();

  await pressControl('This policy online', 'link');

  expect(device.openedUrls).toEqual(['https://example.com/privacy']);
});

describe('Ad privacy choices', () => {
  test('is absent where Google does not require it', async () => {
    await renderPrivacyPolicy();

    expect(screen.queryByText('Ad privacy choices')).not.toBeOnTheScreen();
  });

  test('reopens the consent form where Google requires it', async () => {
    const { ads } = await renderPrivacyPolicy(requireConsentForm);

    await pressControl(/Ad privacy choices/);

    expect(ads.privacyOptionsOpenCount).toBe(1);
  });

  test('a form that does not open is reported', async () => {
    const { ads } = await renderPrivacyPolicy(requireConsentForm);
    jest.spyOn(ads, 'showPrivacyOptions').mockRejectedValue(new Error('Network unavailable'));

    await pressControl(/Ad privacy choices/);

    expect(screen.getByText('Your phone could not open this.')).toBeOnTheScreen();
  });
});
