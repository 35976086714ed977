import { SEARCH_QUERIES } from './oracle';
import type { SimulatedDevice } from './simulated-device';
import type { SimulatedNetwork } from './simulated-network';

const pickElement = (elements, choice) => elements[choice % elements.length];

/** What a user can do on one screen. An action with nothing to act on does nothing. */
export function createUserSteps({ data, submitChanges, actions }, songIds, choice) {
  const text = `text ${Date.now()}`;
  const setlist = pickElement([...data.setlists.values()], choice);
  const item = setlist && pickElement(setlist.items, Math.floor(choice / 10));
  const songId = pickElement(songIds, choice);
  const search = { kind: 'search', value: pickElement(SEARCH_QUERIES, choice) };
  const isFavorite = !data.favorites.get(songId)?.isFavorite;
  return {
    createSetlist: () => actions.createSetlist({ name: text, items: [{ songId }, { songId }] }),
    deleteSetlist: () => setlist && actions.deleteSetlist(setlist.id),
    renameSetlist: () => setlist && actions.updateSetlist(setlist.id, { name: text }),
    editNotes: () => setlist && actions.updateSetlist(setlist.id, { notes: text }),
    addItem: () => setlist && actions.addItem(setlist.id, { songId }),
    editItemNote: () => item && actions.updateItem(setlist.id, item.id, { note: text }),
    moveItem: () => item && actions.moveItem(setlist.id, item.id, choice % setlist.items.length),
    removeItem: () => item && actions.removeItem(setlist.id, item.id),
    toggleFavorite: () => submitChanges([{ type: 'setFavorite', songId, isFavorite }]),
    recordSearch: () => submitChanges([{ type: 'recordHistory', ...search }]),
    removeSearch: () => submitChanges([{ type: 'removeHistory', ...search }]),
    clearSearches: () => submitChanges([{ type: 'clearHistory', kind: 'search' }]),
  };
}

export function createSystemSteps(device: SimulatedDevice, network: SimulatedNetwork, choice) {
  const exchange = pickElement(network.openExchanges, choice);
  const request = pickElement(network.sentRequests, choice);
  return {
    startSync: () => void device.engine.syncNow(),
    advanceExchange: () => exchange && network.advanceExchange(exchange),
    deliverAll: () => network.deliverAll(),
    dropExchange: () => exchange && network.dropExchange(exchange),
    replayRequest: () => request && network.replayRequest(request),
    killDuringWrite: () => (device.storage.remainingWriteCount = choice % 5),
    killNow: () => device.restart(),
  };
}
