/** Prompts that can appear over any screen. They stay mounted while the app lock is on. */
const AppOverlays = () => null;

export default AppOverlays;
