import {Fragment} from 'react';

import Banner from '../components/Banner';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import PrivacyFact from './PrivacyFact';
import {PRIVACY_TOPICS} from './privacyTopics';

const PrivacyScreen = ({navigation}) => (
  <Screen title="Your privacy">
    <Banner
      tone="success"
      icon="shield-check-outline"
      title="Your moments stay with you"
      message="Nearkeep has no account, no server, no ads and no tracking. We never see your data."
    />
    {PRIVACY_TOPICS.map(({title, facts}) => (
      <Fragment key={title}>
        <SectionLabel>{title}</SectionLabel>
        <ListCard>
          {facts.map(fact => (
            <PrivacyFact key={fact.title} {...fact} />
          ))}
        </ListCard>
      </Fragment>
    ))}
    <SectionLabel>See for yourself</SectionLabel>
    <ListCard>
      <ListRow
        icon="export-variant"
        title="Export your data"
        subtitle="Read everything as ordinary files"
        onPress={() => navigation.navigate('Export')}
      />
    </ListCard>
  </Screen>
);

export default PrivacyScreen;
