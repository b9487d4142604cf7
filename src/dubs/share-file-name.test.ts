import { getShareFileName } from './share-file-name';

it.each([
  ['The Last Slice', 'Lipcue-The-Last-Slice.mp4'],
  ['../Wait, what?/', 'Lipcue-Wait-what.mp4'],
  ['काम ピザ', 'Lipcue-काम-ピザ.mp4'],
  ['?!', 'Lipcue.mp4'],
  ['a'.repeat(300), `Lipcue-${'a'.repeat(50)}.mp4`],
])(
  'keeps only letters and digits of a title (case %#)',
  (title, expectedName) => {
    expect(getShareFileName(title)).toBe(expectedName);
  },
);
