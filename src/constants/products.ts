/** The product of each plan. The ids are the same in App Store Connect and the Play Console. */
export const PRODUCTS = {
  monthly: { id: 'com.mustahaq.app.premium.monthly', type: 'subscription' },
  yearly: { id: 'com.mustahaq.app.premium.yearly', type: 'subscription' },
  lifetime: { id: 'com.mustahaq.app.premium.lifetime', type: 'oneTime' },
} as const;
