import { recentSizes } from '@/core/batch-size';
import { batchOf } from '@/core/history';
import { onOutsideChange } from '@/lib/storage-host';

import { DOCUMENTS, historyDocument, presetsDocument, settingsDocument } from './documents';
import { followPresets } from './draft';
import { keepRememberingMix, restoreLastMix } from './last-mix';
import { changeSettings } from './settings';

function rememberSavedSizes(): void {
  const { status, records } = historyDocument.useStore.getState();
  if (status === 'ready') void changeSettings({ savedSizes: recentSizes(records.map(batchOf)) });
}

/**
 * Connects the stores to storage and to each other, and returns a function that disconnects them.
 * Only the small settings document stands between a launch and the last dose.
 */
export function startData(): () => void {
  let isStopped = false;
  const stopRestoring = settingsDocument.useStore.subscribe(({ status }) => {
    if (status !== 'ready') return;
    stopRestoring();
    restoreLastMix();
  });
  const stops = [
    stopRestoring,
    keepRememberingMix(),
    presetsDocument.useStore.subscribe(followPresets),
    historyDocument.useStore.subscribe(rememberSavedSizes),
    ...DOCUMENTS.map(({ key, load }) => onOutsideChange(key, () => void load())),
  ];

  void settingsDocument.load().then(async () => {
    // A frame's callback runs just before its paint, and a timer set there runs just after.
    await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));
    if (!isStopped) await Promise.all([presetsDocument.load(), historyDocument.load()]);
  });

  return () => {
    isStopped = true;
    stops.forEach((stop) => stop());
  };
}
