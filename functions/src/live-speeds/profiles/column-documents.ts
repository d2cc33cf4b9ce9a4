import type { RegionId } from '@darbak/core/cities';
import { mapValues, memoize } from 'es-toolkit';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { Context } from '../../context';
import { matchSegmentKeys, NO_MATCH } from '../../dataset/segment-keys';
import { packColumns, unpackColumns } from '../packing';

type Column = Uint8Array | Float32Array;

/** One value per segment in each column, in the order of the dataset that wrote them. Zero means no data. */
type Columns = Record<string, Column>;

function getKeysReference({ firestore }: Context, region: RegionId, datasetVersion: string): DocumentReference {
  return firestore.collection('segmentKeys').doc(`${region}-${datasetVersion}`);
}

/** Also stores the dataset's segment keys, once, so that a later dataset can read `columns`. */
export async function writeColumns(
  context: Context,
  region: RegionId,
  reference: DocumentReference,
  { columns, ...fields }: { columns: Columns } & Record<string, unknown>,
): Promise<void> {
  const { datasetVersion } = context.getDataset().manifest;
  const keysReference = getKeysReference(context, region, datasetVersion);
  const [keysDocument] = await context.firestore.getAll(keysReference, { fieldMask: [] });
  if (!keysDocument.exists) {
    const { lat, lng, bearingDeg } = context.getDataset().getSegments(region);
    await keysReference.set({ columns: packColumns({ lat, lng, bearingDeg }) });
  }
  await reference.set({ ...fields, region, datasetVersion, columns: packColumns(columns) });
}

function reorderColumn(column: Column, oldIndexes: Int32Array): Column {
  const getValue = (oldIndex: number): number => (oldIndex === NO_MATCH ? 0 : column[oldIndex]);
  return column.BYTES_PER_ELEMENT === 1
    ? Uint8Array.from(oldIndexes, getValue)
    : Float32Array.from(oldIndexes, getValue);
}

/** Returns the columns of each of `documents` in the order of today's segments, whichever dataset wrote them. */
export function readColumns<Result extends Columns>(
  context: Context,
  region: RegionId,
  documents: DocumentSnapshot[],
): Promise<Result[]> {
  const dataset = context.getDataset();
  const readOldIndexes = memoize(async (datasetVersion: string) => {
    const keysDocument = await getKeysReference(context, region, datasetVersion).get();
    return matchSegmentKeys(dataset.getSegments(region), unpackColumns(keysDocument.get('columns')));
  });

  return Promise.all(
    documents.map(async (document) => {
      const columns = unpackColumns<Result>(document.get('columns'));
      if (document.get('datasetVersion') === dataset.manifest.datasetVersion) return columns;
      const oldIndexes = await readOldIndexes(document.get('datasetVersion'));
      return mapValues(columns, (column) => reorderColumn(column, oldIndexes)) as Result;
    }),
  );
}
