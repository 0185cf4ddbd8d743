import {centerFactsSchema} from '#common/centers';
import {referenceField} from '#common/fields';
import * as cells from '../../platform/csv/cells';
import {required} from '../../platform/csv/columns';
import {importKind} from '../../platform/csv/kind';
import {putCenter} from './putCenter';

const center = centerFactsSchema.shape;

export const centersImport = importKind({
  columns: {
    id: required(cells.identifier, referenceField),
    name: required(cells.text, center.name),
    address: required(cells.text, center.address),
    lat: required(cells.number, center.lat),
    lng: required(cells.number, center.lng),
    hours: required(cells.text, center.hours),
    methods: required(cells.list, center.methods),
  },
  groupBy: 'id',
  batchRows: 200,
  async write(groups, {tx, findings}) {
    for (const {key, rows} of groups) {
      for (const row of findings.distinct(rows)) {
        await putCenter(tx, key, centerFactsSchema.parse(row));
      }
    }
  },
});
