import Button from '../../components/Button';
import {useServices} from '../../hooks/useServices';

const INVITE_TEXT =
  'I’d love to keep our time together in Nearkeep. It’s an app that saves a private timeline of the moments we spend in person, with no account and no feed. Install it, and next time we meet we’ll scan each other’s codes.';

const InviteButton = () => {
  const {sharing} = useServices();

  return (
    <Button
      title="Invite"
      icon="share-variant-outline"
      variant="tonal"
      onPress={() => sharing.shareText(INVITE_TEXT)}
    />
  );
};

export default InviteButton;
