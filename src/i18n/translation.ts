import type { en } from './locales/en';

type TranslatedKey<Key, Category extends string> = Key extends `${string}_one`
  ? never
  : Key extends `${infer BaseKey}_other`
  ? `${BaseKey}_${Category}`
  : Key;

type TranslatedGroup<Group, Category extends string> = {
  [Key in keyof Group as TranslatedKey<
    Key,
    Category
  >]: Group[Key] extends string
    ? string
    : TranslatedGroup<Group[Key], Category>;
};

/** The English keys, with one key per plural `Category` for each plural text. */
export type Translation<Category extends Intl.LDMLPluralRule> = TranslatedGroup<
  typeof en,
  Category
>;
