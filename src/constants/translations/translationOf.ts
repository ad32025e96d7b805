type ArabicPluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Base}_other` ? `${Base}_${ArabicPluralForm}` : Key;

/** Every key of an English section, with all six Arabic forms of each plural. */
export type TranslationOf<Section> = {
  [Key in keyof Section as ArabicKey<Key>]: Section[Key] extends string
    ? string
    : TranslationOf<Section[Key]>;
};
