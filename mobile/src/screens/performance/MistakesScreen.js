import { useMistakes } from '../../api/exams';
import EmptyState from '../../components/EmptyState';
import ReviewedQuestion from '../../components/exams/ReviewedQuestion';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';

function renderMistakes(paper) {
  return paper.questions.map((question) => (
    <ReviewedQuestion
      key={question.position}
      title={`${paper.title} · Question ${question.position + 1}`}
      question={question}
      paper={paper}
    />
  ));
}

export default function MistakesScreen({ route }) {
  const topic = route.params?.topic ?? '';
  return (
    <Screen title="Wrong answers" subtitle={topic} isScrollable={false}>
      <PagedList
        query={useMistakes(topic)}
        isGrouped={false}
        renderItem={renderMistakes}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing to go over"
            message="You have no wrong answers on this topic."
          />
        }
      />
    </Screen>
  );
}
