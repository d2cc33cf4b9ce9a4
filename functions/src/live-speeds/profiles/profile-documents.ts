import type { RegionId } from '@darbak/core/cities';
import { memoize } from 'es-toolkit';
import { FieldValue, Timestamp, type CollectionReference } from 'firebase-admin/firestore';
import type { Context } from '../../context';
import type { SpeedProfile, SpeedProfiles } from '../../speed-model/speed-profiles';
import { readColumns, writeColumns } from './column-documents';

interface CacheEntry {
  profiles: SpeedProfiles;
  updatedAt: Timestamp;
}

const EMPTY_ENTRY: CacheEntry = { profiles: new Map(), updatedAt: Timestamp.fromMillis(0) };

const getCache = memoize((_context: Context) => new Map<RegionId, CacheEntry>());

function getProfilesCollection({ firestore }: Context): CollectionReference {
  return firestore.collection('speedProfiles');
}

export function writeProfile(
  context: Context,
  region: RegionId,
  profileId: string,
  profile: SpeedProfile,
): Promise<void> {
  const reference = getProfilesCollection(context).doc(`${region}-${profileId}`);
  const fields = { profileId, columns: profile, updatedAt: FieldValue.serverTimestamp() };
  return writeColumns(context, region, reference, fields);
}

/** An instance reads every profile of `region` once, and then only those that have changed. */
export async function readProfiles(context: Context, region: RegionId): Promise<SpeedProfiles> {
  const cached = getCache(context).get(region) ?? EMPTY_ENTRY;
  const { docs } = await getProfilesCollection(context)
    .where('region', '==', region)
    .where('updatedAt', '>', cached.updatedAt)
    .orderBy('updatedAt')
    .get();
  if (docs.length === 0) return cached.profiles;

  const profiles = new Map(cached.profiles);
  const changedProfiles = await readColumns<SpeedProfile>(context, region, docs);
  docs.forEach((document, index) => profiles.set(document.get('profileId'), changedProfiles[index]));
  getCache(context).set(region, { profiles, updatedAt: docs[docs.length - 1].get('updatedAt') });
  return profiles;
}
