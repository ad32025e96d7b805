export const privacy = { title: 'Privacy policy' } as const;
