import BrandMessage from '../components/BrandMessage';

const NewerVersionScreen = () => (
  <BrandMessage
    title="Nearkeep needs an update"
    message="Your moments were saved by a newer version of Nearkeep. They are safe and unchanged. Install the latest version over this one to open them."
  />
);

export default NewerVersionScreen;
