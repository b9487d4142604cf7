// Node has these and Hermes does not, so code that relies on one must fail here.
for (const name of [
  'PluralRules',
  'Segmenter',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
]) {
  delete Intl[name];
}
