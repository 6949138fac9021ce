import { Refusal } from '@botam/domain';
import { inTurn } from '../services/turns.js';
import { seal, unseal } from './formats.js';
import { inParts } from './inParts.js';

const ROOT = 'botam:';
/** What is given up when the phone is full, the least missed first. */
const EXPENDABLE = ['cache:shared:', 'cache:'];

/** The phone's storage, in areas such as 'account:<id>'. Areas under 'cache' may be lost; the others must not be. */
export function createStorage(backend, reportFault) {
  const texts = inParts(backend);
  const turn = inTurn();

  const keysUnder = async (prefix) => (await backend.getAllKeys()).filter((key) => key.startsWith(prefix));

  async function removeUnder(prefix) {
    const keys = await keysUnder(prefix);
    if (keys.length > 0) await backend.multiRemove(keys);
  }

  async function setMakingRoom(key, text, [expendable, ...rest]) {
    try {
      await texts.set(key, text);
    } catch (error) {
      if (!expendable) throw error;
      await removeUnder(ROOT + expendable);
      await setMakingRoom(key, text, rest);
    }
  }

  function area(name) {
    const prefix = `${ROOT}${name}:`;
    const isCache = name.startsWith('cache:');
    let closed = false;

    return {
      /** The stored value, or null if there is none or it does not fit `schema`. */
      async read(key, schema) {
        // A disk that fails to answer is not an empty one: going on would write over what it holds.
        const text = await turn(() => texts.get(prefix + key)).catch((error) => {
          if (!isCache) throw error;
        });
        try {
          return text ? schema.parse(unseal(prefix + key, text)) : null;
        } catch (error) {
          reportFault(error);
          return null;
        }
      },

      async write(key, data) {
        if (closed) return;
        const text = seal(data);
        try {
          await turn(() => setMakingRoom(prefix + key, text, isCache ? EXPENDABLE.slice(0, 1) : EXPENDABLE));
        } catch (error) {
          reportFault(error);
          if (!isCache) throw new Refusal('storage_full');
        }
      },

      remove: (key) => turn(() => backend.removeItem(prefix + key)),
      keys: async () => (await turn(() => keysUnder(prefix))).map((key) => key.slice(prefix.length)),
      erase: () => turn(() => removeUnder(prefix)),

      /** From now on writes are dropped, so that a late reply cannot bring back what was erased. */
      close() {
        closed = true;
      },
    };
  }

  return { area };
}
