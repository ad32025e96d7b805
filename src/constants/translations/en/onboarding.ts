export const onboarding = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  headline: 'Know what\nis due.',
  otherLanguageHeadline: '\u2067اعرف مستحقاتك.\u2069',
  introduction: 'Gratuity, salary, leave and renewal dates for people who work in the UAE.',
  disclaimer: {
    title: 'Before you start',
    accept: 'Accept',
    estimateTitle: 'Unofficial estimates',
    estimateMessage:
      'Results follow the 2021 labour law and the figures you enter. They are not legal advice.',
    confirmTitle: 'Confirm with the authorities',
    confirmMessage:
      'Your contract may differ. Check with the labour ministry before you act on a result.',
    independentTitle: 'An independent app',
    independentMessage: 'Mustahaq has no link to the labour ministry or any government body.',
  },
  tracking: {
    title: 'Ads and your privacy',
    dataTitle: 'Your figures stay here',
    dataMessage: 'Salaries, dates and documents stay on this phone. Advertisers never get them.',
    adsTitle: 'Ads keep the app free',
    adsMessage:
      'If you allow tracking, your phone’s advertising ID is used to personalise ads across other companies’ apps.',
    choiceTitle: 'It is your choice',
    choiceMessage: 'Everything works the same either way. You can change it in Settings.',
    allow: 'Allow tracking',
    deny: 'Don’t allow',
  },
} as const;
