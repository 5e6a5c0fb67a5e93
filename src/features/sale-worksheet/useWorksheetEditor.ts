import { useRef, useState } from 'react';
import type { SaleWorksheet } from '../../domain';
import { convertToIsoDate } from '../../format/date';
import { useServices } from '../../services/ServicesContext';
import { useDraftSelector, useStorage, type Draft } from '../../storage';

function createBlankWorksheet(today: Date): SaleWorksheet {
  return {
    salePrice: 600_000,
    outstandingLoan: 0,
    cpfUsedWithInterest: 0,
    agentFeePct: 2,
    legalFees: 3_000,
    purchaseDate: null,
    saleDate: convertToIsoDate(today),
    deductedFromCash: 0,
  };
}

/** Writes each entry to the draft, so that leaving the screen loses none. The draft has no worksheet until an edit. */
export function useWorksheetEditor() {
  const { draft } = useStorage();
  const { clock } = useServices();
  const [blankWorksheet] = useState(() => createBlankWorksheet(clock.getCurrentDate()));
  const storedWorksheet = useDraftSelector(({ saleWorksheet }) => saleWorksheet);
  const startWorksheet = useRef<SaleWorksheet | null>(null);

  function mergeChanges(changes: Partial<SaleWorksheet>): Draft {
    const currentDraft = draft.getDraft();
    return {
      ...currentDraft,
      saleWorksheet: { ...(currentDraft.saleWorksheet ?? blankWorksheet), ...changes },
    };
  }

  function startEdit() {
    startWorksheet.current = draft.getDraft().saleWorksheet;
  }

  return {
    worksheet: storedWorksheet ?? blankWorksheet,
    isStored: storedWorksheet !== null,
    startEdit,
    previewEdit: (changes: Partial<SaleWorksheet>) => draft.previewDraft(mergeChanges(changes)),
    commitEdit: (changes: Partial<SaleWorksheet>) => draft.commitDraft(mergeChanges(changes)),
    cancelEdit: () => draft.commitDraft({ ...draft.getDraft(), saleWorksheet: startWorksheet.current }),
  };
}

export type WorksheetEditor = ReturnType<typeof useWorksheetEditor>;
