import BadgeCelebration from '../badges/BadgeCelebration';
import FindPrompt from '../nearby/find/FindPrompt';
import FindUpdateToasts from '../nearby/find/FindUpdateToasts';
import GreetingOverlay from '../nearby/greetings/GreetingOverlay';

/** Prompts that can appear over any screen. They stay mounted while the app lock is on. */
const AppOverlays = () => (
  <>
    <BadgeCelebration />
    <GreetingOverlay />
    <FindPrompt />
    <FindUpdateToasts />
  </>
);

export default AppOverlays;
