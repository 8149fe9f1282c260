import { callOnHermes, IS_HERMES_AVAILABLE } from '../../../benchmarks/hermes/callOnHermes';
import { editSampleGrid } from '../../../benchmarks/hermes/editedGrid';

(IS_HERMES_AVAILABLE ? it : it.skip)('edits on Hermes as on Node', async () => {
  const cellValues = await callOnHermes({
    modulePath: require.resolve('../../../benchmarks/hermes/editedGrid'),
    exportName: 'editSampleGrid',
    args: [],
  });
  expect(cellValues).toEqual(editSampleGrid());
});
