import Avatar from './Avatar';

// Connections take their colors from the start of the palette.
const PROFILE_COLOR_INDEX = 5;

/** The owner's own avatar. */
const ProfileAvatar = props => <Avatar colorIndex={PROFILE_COLOR_INDEX} {...props} />;

export default ProfileAvatar;
