import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/common/Button';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { Column, Row } from '../components/common/Layout';
import { Notice } from '../components/common/Notice';
import { Page, pageWidth, Screen } from '../components/common/Screen';
import { Heading, Text } from '../components/common/Text';
import { StepCircles } from '../components/profile/StepCircles';
import { STEPS } from '../components/profile/steps';
import { useAction } from '../hooks/useAction';
import { startOverAt } from '../navigation/routes';
import { useProfile, useProfileAnswers } from '../store/profile';
import { colors, sizes, space } from '../styles/theme';
import { showError } from '../utils/toast';

// Someone sent here by one of these goes back to it; everyone else goes on to Matches.
const NEEDING_PROFILE = ['Breed', 'Horizon', 'Compare'];

const NAMES = STEPS.map(({ name }) => name);
const stepIndexOf = (params) => (STEPS[params?.step - 1] ? params.step - 1 : 0);
const firstStepWith = (errors) =>
  STEPS.findIndex(({ checks }) => checks.some((key) => errors[key]));

// Each step is a route of its own, so that the device's Back goes back one step.
export function ProfileScreen({ navigation, route: { params } }) {
  const isEditing = useProfile() !== null;
  const { answers, isChanged, answer, read, save, discard } = useProfileAnswers();
  const [showsErrors, setShowsErrors] = useState(Boolean(params?.unanswered));
  const [isDiscarding, setIsDiscarding] = useState(false);

  const index = stepIndexOf(params);
  const { question, help, Body, checks } = STEPS[index];
  const isLast = index === STEPS.length - 1;

  const routesBeneath = () => navigation.getState().routes.filter(({ name }) => name !== 'Profile');
  const close = () => navigation.pop(navigation.getState().routes.length - routesBeneath().length);

  function goToStep(stepIndex) {
    setShowsErrors(false);
    navigation.setParams({ step: stepIndex + 1 });
  }

  const [finish, isSaving] = useAction(async () => {
    const { record, errors } = read();
    if (record) {
      await save(record);
      if (NEEDING_PROFILE.includes(routesBeneath().pop()?.name)) close();
      else startOverAt(navigation, 'Matches');
    } else if (firstStepWith(errors) === index) setShowsErrors(true);
    else navigation.push('Profile', { step: firstStepWith(errors) + 1, unanswered: true });
  });

  if (!answers) return null;
  const { errors = {} } = read();

  function next() {
    if (checks.some((key) => errors[key])) setShowsErrors(true);
    else if (isLast) finish();
    else navigation.push('Profile', { step: index + 2 });
  }

  function back() {
    const { routes } = navigation.getState();
    const { name, params: before } = routes[routes.length - 2] ?? {};
    const isStepBeneath = name === 'Profile' && stepIndexOf(before) === index - 1;
    if (index > 0 && !isStepBeneath) goToStep(index - 1);
    else if (index === 0 && isEditing && isChanged) setIsDiscarding(true);
    else if (index === 0) close();
    else navigation.goBack();
  }

  async function leaveUnsaved() {
    await discard();
    close();
  }

  return (
    <Screen
      title="Your week"
      width={sizes.form}
      scroll={false}
      action={
        isEditing &&
        !isLast && <Button small variant="plain" title="Save" busy={isSaving} onPress={finish} />
      }
      pinned={<StepCircles names={NAMES} current={index} onSelect={goToStep} />}
    >
      <Page style={styles.body}>
        <Column gap="xs">
          <Heading variant="headline" color={colors.oliveDark}>
            {question}
          </Heading>
          <Text muted>{help}</Text>
        </Column>
        <Body
          answers={answers}
          answer={answer}
          errors={showsErrors ? errors : {}}
          onSubmit={next}
        />
        {isEditing && isChanged && (
          <Notice tone="neutral" message="You have changes that are not saved yet.">
            <Button
              small
              variant="outline"
              title="Undo changes"
              onPress={() => discard().catch(showError)}
            />
          </Notice>
        )}
      </Page>
      <Row wrap gap="md" style={[pageWidth, styles.footer]}>
        <Button fill variant="outline" title={index === 0 ? 'Cancel' : 'Back'} onPress={back} />
        <Button fill title={isLast ? 'Save' : 'Next'} busy={isLast && isSaving} onPress={next} />
      </Row>
      {isDiscarding && (
        <ConfirmDialog
          destructive
          title="Discard your changes?"
          message="Your matches will stay as they were."
          cancelTitle="Keep editing"
          confirmTitle="Discard"
          onConfirm={leaveUnsaved}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: space.xl },
  footer: { padding: space.lg, borderTopWidth: 1, borderTopColor: colors.divider },
});
