import type { PlanInput, Profile } from '../../domain';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

/** A saved profile, or the unsaved work in the Planner. */
export interface Candidate {
  id: string;
  name: string;
  input: PlanInput;
  /** null for the unsaved draft. */
  updatedAt: string | null;
}

export const DRAFT_CANDIDATE_ID = 'draft';

export function createDraftCandidate(input: PlanInput, profileName: string | null): Candidate {
  return { id: DRAFT_CANDIDATE_ID, name: profileName ?? 'New profile', input, updatedAt: null };
}

export function createProfileCandidate(profile: Profile): Candidate {
  return { id: profile.id, name: profile.name, input: profile, updatedAt: profile.updatedAt };
}

/** The name, marked for the draft, which otherwise shares it with the profile that it was opened from. */
export function describeCandidate({ name, updatedAt }: Candidate): string {
  return updatedAt === null ? `${name} (unsaved)` : name;
}
