import { assertFileSize } from '@rateleaf/core/catalogue/assertFileSize.js';
import { LIMITS } from '@rateleaf/core/limits.js';
import { cleanText } from '@rateleaf/core/text.js';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useLongWork } from '../../hooks/useLongWork.js';
import { useServices } from '../../hooks/useServices.js';
import { useToday, useWording } from '../../hooks/useWording.js';
import { IMPORT_VOCABULARY } from '../../locales/importVocabulary.js';
import { selectCategories } from '../../store/catalogueSlice.js';
import { undoChanges } from '../../store/commit.js';
import { applyImport } from '../../store/importThunks.js';
import { completeList, selectOpenList } from '../../store/openListsSlice.js';

async function runSteps(steps, report) {
  let step = steps.next();
  for (; !step.done; step = steps.next()) await report(step.value);
  return step.value;
}

const nameFromFile = (fileName) => cleanText([...fileName.replace(/\.\w+$/, '')].slice(0, LIMITS.nameLength).join(''));

/** The state of an import, which gains in turn a `file`, a `plan` and an `outcome`, and the steps between them. */
export function useImport(listId) {
  const { t, dateFormat } = useWording();
  const today = useToday();
  const { pickSpreadsheet, typing } = useServices();
  const store = useStore();
  const longWork = useLongWork();
  const [state, setState] = useState({});
  const { file, sheetIndex, layout, plan, outcome } = state;
  const options = { vocabulary: IMPORT_VOCABULARY, dateFormat, ...typing };

  const showSheet = (opened, index) =>
    setState({ file: opened, sheetIndex: index, layout: opened.reader.guessColumns(opened.sheets[index], options) });

  async function pickFile() {
    const picked = await pickSpreadsheet();
    if (!picked) return;
    // Refused before it is read into memory.
    assertFileSize(picked.size);
    const opened = await longWork(t('importing.reading'), async () => {
      const reader = await import('../../documents/spreadsheets.js');
      return {
        reader,
        name: nameFromFile(picked.name) ?? t('documents.priceList'),
        ...reader.openWorkbook(await picked.read()),
      };
    });
    showSheet(opened, opened.suggestedSheet);
  }

  async function makePlan(report) {
    if (listId) await store.dispatch(completeList(listId));
    const list = listId && {
      items: selectOpenList(store.getState(), listId).items,
      categories: selectCategories(store.getState(), listId),
    };
    const rows = await runSteps(file.reader.readRows(file.sheets[sheetIndex], layout, options), (done) =>
      report(done / 2),
    );
    return runSteps(file.reader.planImport(rows, { ...list, today }), (done) => report(0.5 + done / 2));
  }

  const write = (report) => store.dispatch(applyImport(plan, { listId, listName: file.name }, report));

  return {
    ...state,
    pickFile,
    chooseSheet: (index) => showSheet(file, index),
    /** A field belongs to one column, so giving it to this one takes it from any other. */
    assign(index, field) {
      const reassigned = (column) => {
        if (column.index === index) return { ...column, field, unsure: false };
        return field && column.field === field ? { ...column, field: null, unsure: false } : column;
      };
      setState({ ...state, layout: { ...layout, columns: layout.columns.map(reassigned) } });
    },
    preview: async () =>
      setState({ ...state, plan: await longWork(t('importing.checking'), makePlan, { canCancel: true }) }),
    stepBack: () => setState(plan ? { file, sheetIndex, layout } : {}),
    apply: async () => setState({ plan, outcome: await longWork(t('importing.writing'), write) }),
    async undo() {
      await longWork(t('common.saving'), () => store.dispatch(undoChanges(outcome.changes)));
      setState({});
    },
  };
}
