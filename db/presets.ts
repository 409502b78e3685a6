import { and, eq, type SQL } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import { type Preset, type PresetInput, presetInputSchema } from '@/domain/preset';
import { createRecordMetadata } from '@/domain/record';
import { normalizeSearchText } from '@/domain/searchText';

import { enqueueMutations } from './outbox/enqueueMutations';
import { createSoftDeletion } from './recordColumns';
import { presetTable } from './schema/presets';
import type { Session } from './session';
import { upsertRows } from './upsertRows';

const isLivePreset = eq(presetTable.deleted, false);

export async function selectPresets(session: Session, condition?: SQL): Promise<Preset[]> {
  const rows = await session.select().from(presetTable).where(condition);
  return rows.map(({ purgeAt, ...preset }) => preset);
}

/** Stores `presets` as they are, without validation or outbox rows. */
export function putPresets(session: Session, presets: readonly Preset[]): Promise<void> {
  return upsertRows(session, presetTable, presets);
}

/** Returns null for an unknown or deleted preset. */
export async function getPreset(session: Session, id: string): Promise<Preset | null> {
  const [preset] = await selectPresets(session, and(eq(presetTable.id, id), isLivePreset));
  return preset ?? null;
}

export async function listPresets(session: Session): Promise<Preset[]> {
  const presets = await selectPresets(session, isLivePreset);
  return sortBy(presets, (preset) => normalizeSearchText(preset.name));
}

export async function savePreset(session: Session, input: PresetInput, now: Date): Promise<Preset> {
  const [previousPreset = null] = await selectPresets(session, eq(presetTable.id, input.id));
  const preset: Preset = {
    ...presetInputSchema.parse(input),
    ...createRecordMetadata(input.id, previousPreset, now),
  };
  await putPresets(session, [preset]);
  await enqueueMutations(session, 'preset', [preset.id]);
  return preset;
}

export async function deletePreset(session: Session, id: string, now: Date): Promise<void> {
  await session.update(presetTable).set(createSoftDeletion(now)).where(eq(presetTable.id, id));
  await enqueueMutations(session, 'preset', [id]);
}
