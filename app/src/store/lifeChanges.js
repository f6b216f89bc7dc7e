import { LIMITS } from '@dog-app/domain/records/limits';
import { withoutRecord, withRecord } from '@dog-app/domain/records/lists';

import { ownerDocuments } from './documents';
import { requireCurrency } from './units';

const { lifeChanges } = ownerDocuments;

/** In order of their years. */
export const useLifeChanges = lifeChanges.useValue;

export const saveLifeChange = (change, currency) =>
  lifeChanges.update((changes) => {
    requireCurrency(currency);
    const next = withRecord(changes, change).sort((a, b) => a.year - b.year);
    if (next.length > LIMITS.lifeChanges) {
      throw new Error(`The Horizon holds at most ${LIMITS.lifeChanges} life changes.`);
    }
    return next;
  });

export const deleteLifeChange = (id) => lifeChanges.update((changes) => withoutRecord(changes, id));
