import { breedById } from '@dog-app/domain/data/breeds';
import { mdiPlus } from '@mdi/js';
import { useCallback, useRef, useState } from 'react';

import { Button } from '../components/common/Button';
import { MissingScreen } from '../components/common/MissingScreen';
import { Page, Screen } from '../components/common/Screen';
import { LifeChangeForm } from '../components/horizon/LifeChangeForm';
import { Outlook } from '../components/horizon/Outlook';
import { ProfilePrompt } from '../components/profile/ProfilePrompt';
import { useProfile } from '../store/profile';
import { newId } from '../utils/newId';

export function HorizonScreen({ navigation, route: { params } }) {
  const breed = breedById(params.breedId);
  const profile = useProfile();
  const page = useRef(null);
  const [editing, setEditing] = useState(null);
  const add = useCallback(
    () => setEditing({ isNew: true, change: { id: newId(), kind: 'baby', year: 1 } }),
    [],
  );
  const edit = useCallback((change) => setEditing({ change }), []);
  const chooseDog = useCallback((dogId) => navigation.setParams({ dogId }), [navigation]);
  if (!breed) return <MissingScreen message="This breed is not in the library." />;

  return (
    <Screen
      back
      title="Horizon"
      subtitle={breed.name}
      scroll={false}
      action={
        profile && <Button small variant="plain" icon={mdiPlus} title="Life change" onPress={add} />
      }
    >
      <Page ref={page}>
        {profile ? (
          <Outlook
            breed={breed}
            profile={profile}
            dogId={params.dogId}
            onChooseDog={chooseDog}
            onAddChange={add}
            onEditChange={edit}
          />
        ) : (
          <ProfilePrompt message="The Horizon weighs a dog’s needs against your time and budget, so it needs your week first." />
        )}
      </Page>
      {profile && editing && (
        <LifeChangeForm
          {...editing}
          profile={profile}
          onSaved={() => page.current?.scrollTo({ y: 0 })}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
