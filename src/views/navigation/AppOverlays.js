import BadgeCelebration from '../badges/BadgeCelebration';

/** Prompts that can appear over any screen. They stay mounted while the app lock is on. */
const AppOverlays = () => (
  <>
    <BadgeCelebration />
  </>
);

export default AppOverlays;
