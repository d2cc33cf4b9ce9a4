import type { RegionId } from '@darbak/core/cities';
import { getTimeMs } from '@darbak/core/time';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import type { Context } from '../../context';
import type { LiveSpeed } from '../../speed-model/observations';
import { getProfileId, getSlotDay, getSlotPosition } from '../../speed-model/speed-profiles';
import { readColumns, writeColumns } from './column-documents';
import { addLiveSpeeds, buildProfile, createSlotTotals, listProfileSlots, type SlotTotals } from './learning';
import { writeProfile } from './profile-documents';

/** The last slot of a day ends on the next day. */
const EXPIRY_MARGIN_DAYS = 2;

function getTotalsReference({ firestore }: Context, region: RegionId, slot: number): DocumentReference {
  return firestore.collection('speedTotals').doc(`${region}-${slot}`);
}

/** Leaves out the slots in which nothing was measured. */
async function readTotals(context: Context, region: RegionId, slots: number[]): Promise<SlotTotals[]> {
  const documents = await context.firestore.getAll(...slots.map((slot) => getTotalsReference(context, region, slot)));
  const existingDocuments = documents.filter(({ exists }) => exists);
  return readColumns<SlotTotals>(context, region, existingDocuments);
}

async function addToTotals(
  context: Context,
  region: RegionId,
  slot: number,
  liveSpeeds: Map<number, LiveSpeed>,
): Promise<void> {
  const lastDependentSlot = listProfileSlots(slot, 1).at(-1);
  if (liveSpeeds.size === 0 || lastDependentSlot === undefined) return;
  const segments = context.getDataset().getSegments(region);
  const [totals = createSlotTotals(segments.lat.length)] = await readTotals(context, region, [slot]);
  addLiveSpeeds(totals, segments, liveSpeeds);
  await writeColumns(context, region, getTotalsReference(context, region, slot), {
    columns: totals,
    slot,
    isInProfile: false,
    expiresAt: Timestamp.fromMillis(getTimeMs(getSlotDay(lastDependentSlot) + EXPIRY_MARGIN_DAYS, 0)),
  });
}

async function updateProfiles(context: Context, region: RegionId, currentSlot: number): Promise<void> {
  const { docs } = await context.firestore
    .collection('speedTotals')
    .where('region', '==', region)
    .where('isInProfile', '==', false)
    .select('slot')
    .get();
  for (const document of docs) {
    const slot: number = document.get('slot');
    if (slot === currentSlot) continue;
    const days = await readTotals(context, region, listProfileSlots(slot, -1));
    const profile = buildProfile(days, context.getDataset().getSegments(region).lat.length);
    await writeProfile(context, region, getProfileId(slot), profile);
    await document.ref.update({ isInProfile: true });
  }
}

/** Adds `liveSpeeds` to the totals of the current slot, and rebuilds the profile of each slot that has ended. */
export async function learnSpeeds(
  context: Context,
  region: RegionId,
  liveSpeeds: Map<number, LiveSpeed>,
): Promise<void> {
  const slot = Math.floor(getSlotPosition(context.getNowMs()));
  await addToTotals(context, region, slot, liveSpeeds);
  await updateProfiles(context, region, slot);
}
