import * as v from 'valibot';
import { createFakeStorage } from '../../test/fakes/fake-storage';
import { defineCollection } from './stored-collection';
import { defineDocument } from './stored-document';

const noteSchema = v.object({ id: v.string(), text: v.string() });

describe('a stored document', () => {
  const noteDocument = defineDocument('note', noteSchema);

  it('is written with its format version', async () => {
    const storage = createFakeStorage();

    await noteDocument.write(storage, { id: 'a', text: 'Hi' });

    expect(storage.items.get('note')).toBe(
      '{"formatVersion":1,"data":{"id":"a","text":"Hi"}}',
    );
  });

  it.each([
    ['truncated', '{"formatVersion":1,"da'],
    ['in a later format', '{"formatVersion":99,"data":{"id":"a","text":"Hi"}}'],
    ['of another shape', '{"formatVersion":1,"data":{"id":7}}'],
  ])('survives the next write when it is %s', async (_case, text) => {
    const storage = createFakeStorage();
    storage.items.set('note', text);

    expect(await noteDocument.read(storage)).toBeNull();
    await noteDocument.write(storage, { id: 'b', text: 'New' });

    expect([...storage.items.values()]).toContain(text);
  });
});

describe('a stored collection', () => {
  const notes = defineCollection('notes', noteSchema);

  it('skips an unreadable record and still lists its id', async () => {
    const storage = createFakeStorage();
    await notes.write(storage, { id: 'a', text: 'Hi' });
    storage.items.set('notes/b', 'not JSON');

    expect(await notes.readAll(storage)).toEqual({
      items: [{ id: 'a', text: 'Hi' }],
      storedIds: ['a', 'b'],
    });
  });

  it('removes one record and keeps the others', async () => {
    const storage = createFakeStorage();
    await notes.write(storage, { id: 'a', text: 'Hi' });
    await notes.write(storage, { id: 'b', text: 'Bye' });

    await notes.remove(storage, 'a');

    expect([...storage.items.keys()]).toEqual(['notes/b']);
  });
});
