import { createFakeServices } from '../../test/fakes/fake-services';
import { createUserSoundRecord } from '../../test/fixtures/user-sounds';
import {
  createUserSound,
  deleteUserSound,
  readUserSounds,
} from './user-sound-storage';

function setUp() {
  const services = createFakeServices();
  services.files.createFile('line.m4a', 'speech');
  const draft = { ...createUserSoundRecord(), temporaryPath: 'line.m4a' };
  return {
    services,
    draft,
    listPaths: () => [...services.files.contents.keys()],
  };
}

it('reads a saved sound back', async () => {
  const { services, draft } = setUp();

  const sound = await createUserSound(services, draft);

  expect(await readUserSounds(services)).toEqual([sound]);
  expect(services.files.readFile(sound.localPath)).toBe('speech');
});

it('keeps only the temporary file when the record cannot be written', async () => {
  const { services, draft, listPaths } = setUp();
  services.storage.setItem.mockRejectedValueOnce(new Error('I/O error'));

  await expect(createUserSound(services, draft)).rejects.toThrow('I/O error');

  expect(listPaths()).toEqual(['line.m4a']);
});

it('deletes the file of a deleted sound', async () => {
  const { services, draft, listPaths } = setUp();

  await deleteUserSound(services, await createUserSound(services, draft));

  expect(listPaths()).toEqual(['line.m4a']);
});

it('deletes a file that has no record', async () => {
  const { services, draft, listPaths } = setUp();
  const { id } = await createUserSound(services, draft);
  await services.storage.removeItem(`user-sounds/${id}`);

  await readUserSounds(services);

  expect(listPaths()).toEqual(['line.m4a']);
});

it('skips an unreadable record and keeps its file', async () => {
  const { services, draft, listPaths } = setUp();
  const { id, localPath } = await createUserSound(services, draft);
  await services.storage.setItem(`user-sounds/${id}`, '{"formatVersion":2}');

  expect(await readUserSounds(services)).toEqual([]);
  expect(listPaths()).toContain(localPath);
});

it('shortens a long name to what the name field accepts', async () => {
  const { services, draft } = setUp();

  const { name } = await createUserSound(services, {
    ...draft,
    name: '🌊'.repeat(200),
  });

  expect(name).toBe(`${'🌊'.repeat(29)}…`);
});
