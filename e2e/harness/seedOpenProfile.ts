import { buildPlanInput, type PlanInputOverrides } from '../../test/buildPlanInput';
import { buildProfile } from '../../test/buildProfile';

/** One saved profile, open and unchanged. A draft alone would start with the toast about restored work. */
export function seedOpenProfile(overrides: PlanInputOverrides = {}, name = 'Client A') {
  const input = buildPlanInput(overrides);
  const profile = buildProfile({ name, ...input });
  return { profiles: [profile], draft: { profileId: profile.id, input } };
}
