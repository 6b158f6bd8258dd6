import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

const BooksScreen = ({navigation}) => (
  <Screen isTab title="Books" subtitle="One for every month together">
    <EmptyState
      icon="book-open-page-variant-outline"
      title="No books yet"
      message="Your first moment with someone starts that month’s book."
    >
      <Button title="Go to People" onPress={() => navigation.navigate('People')} />
    </EmptyState>
  </Screen>
);

export default BooksScreen;
