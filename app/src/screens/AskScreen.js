import { Chat } from '../components/ask/Chat';
import { SignInPrompt } from '../components/ask/SignInPrompt';
import { Loading } from '../components/common/Loading';
import { Screen } from '../components/common/Screen';
import { useAccount } from '../store/account';
import { useQuestions, useUnsentQuestion } from '../store/questions';

export function AskScreen() {
  const account = useAccount();
  const questions = useQuestions(account?.userId);
  const unsent = useUnsentQuestion(account?.userId);

  if (account && questions && unsent !== undefined) {
    return (
      <Chat key={account.userId} userId={account.userId} questions={questions} unsent={unsent} />
    );
  }
  return <Screen title="Ask">{account === null ? <SignInPrompt /> : <Loading />}</Screen>;
}
