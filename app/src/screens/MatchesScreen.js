import { listMatches } from '@dog-app/domain/matching/listing';
import { explainPoorFit } from '@dog-app/domain/matching/verdict';
import { describeSizeFilter, describeWeek } from '@dog-app/domain/profile/describe';
import {
  mdiCompareHorizontal,
  mdiFilterOutline,
  mdiHeartOutline,
  mdiPencilOutline,
  mdiUndo,
} from '@mdi/js';
import { useDeferredValue, useState } from 'react';

import { RatesNote } from '../components/breed/RatesNote';
import { Badge } from '../components/common/Badge';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { EntryList } from '../components/common/EntryList';
import { Column } from '../components/common/Layout';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { SegmentedTabs } from '../components/common/SegmentedTabs';
import { Text } from '../components/common/Text';
import { LockedMatches } from '../components/matches/LockedMatches';
import { MatchRow } from '../components/matches/MatchRow';
import { ProfilePrompt } from '../components/profile/ProfilePrompt';
import { useRanking } from '../hooks/useRanking';
import { useAccess } from '../store/billing';
import { useMarks } from '../store/marks';
import { useProfile } from '../store/profile';

const TABS = { all: 'All', saved: 'Saved', dismissed: 'Dismissed' };

const WHEN_EMPTY = {
  all: { icon: mdiUndo, message: 'You have dismissed these matches. Restore them from Dismissed.' },
  saved: {
    icon: mdiHeartOutline,
    message: 'No saved breeds yet. Swipe a match to the right, or tap Save.',
  },
  dismissed: { icon: mdiUndo, message: 'Nothing dismissed. Swipe a match to the left to hide it.' },
};

const renderRow = ({ breed, rank, match, mark }) => (
  <MatchRow breed={breed} rank={rank} match={match} mark={mark} />
);

function RankingNotes({ profile, ranked }) {
  const poorFit = explainPoorFit(ranked);
  const sizeFilter = describeSizeFilter(profile);
  return (
    <Column gap="sm">
      <Text variant="small" muted>
        {describeWeek(profile)}
      </Text>
      {sizeFilter && <Badge icon={mdiFilterOutline} text={sizeFilter} />}
      {poorFit && <Notice tone="warning" title={poorFit.title} message={poorFit.detail} />}
    </Column>
  );
}

export function MatchesScreen({ navigation }) {
  const profile = useProfile();
  const ranked = useRanking(profile);
  const marks = useMarks();
  const access = useAccess();
  const [tab, setTab] = useState('all');
  // One row nearly fills a phone, so the first frame draws only that.
  const isFirstFrame = useDeferredValue(false, true);

  if (!profile) {
    return (
      <Screen title="Matches">
        <ProfilePrompt message="Answer six quick questions to see which breeds fit your life, and why." />
      </Screen>
    );
  }

  const { rows, lockedRanks } = listMatches({ profile, ranked, marks, access, tab });
  const headers = {
    all: <RankingNotes profile={profile} ranked={ranked} />,
    saved: rows.length > 1 && (
      <Button
        variant="outline"
        icon={mdiCompareHorizontal}
        title="Compare"
        onPress={() => navigation.navigate(access.compare ? 'Compare' : 'Paywall')}
      />
    ),
  };

  return (
    <Screen
      title="Matches"
      scroll={false}
      action={
        <Button
          small
          variant="plain"
          icon={mdiPencilOutline}
          title="Edit week"
          onPress={() => navigation.navigate('Profile')}
        />
      }
      pinned={<SegmentedTabs label="Filter" tabs={TABS} value={tab} onChange={setTab} />}
    >
      <EntryList
        key={tab}
        rows={isFirstFrame ? rows.slice(0, 1) : rows}
        renderRow={renderRow}
        initialNumToRender={3}
        header={headers[tab]}
        empty={<EmptyState {...WHEN_EMPTY[tab]} />}
        footer={
          <>
            {!isFirstFrame && lockedRanks.length > 0 && <LockedMatches ranks={lockedRanks} />}
            <RatesNote currency={profile.currency} />
          </>
        }
      />
    </Screen>
  );
}
