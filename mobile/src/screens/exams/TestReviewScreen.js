import { getAnswerOutcome } from '@frontbench/rules/scoring';
import { joinDetails } from '@frontbench/rules/text';
import { useState } from 'react';
import { useTestReview } from '../../api/exams';
import ChipGroup from '../../components/ChipGroup';
import EmptyState from '../../components/EmptyState';
import ReviewedQuestion from '../../components/exams/ReviewedQuestion';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';

const FILTER_LABELS = { all: 'All', wrong: 'Wrong', unanswered: 'Skipped', correct: 'Correct' };

function filterQuestions(questions, filter) {
  if (filter === 'all') return questions;
  return questions.filter((question) => getAnswerOutcome(question, question.answer) === filter);
}

export default function TestReviewScreen({ route }) {
  const reviewQuery = useTestReview(route.params.testId);
  const [filter, setFilter] = useState('all');
  const paper = reviewQuery.data;
  return (
    <Screen
      title="Answers"
      subtitle={paper?.title}
      isScrollable={false}
      headerContent={
        paper && (
          <ChipGroup
            isOnDark
            label="Questions to show"
            options={Object.entries(FILTER_LABELS).map(([value, label]) => ({
              value,
              label: `${label} ${filterQuestions(paper.items, value).length}`,
            }))}
            value={filter}
            onChange={setFilter}
          />
        )
      }
    >
      <PagedList
        key={filter}
        query={{ ...reviewQuery, data: paper && { items: filterQuestions(paper.items, filter) } }}
        isGrouped={false}
        getItemKey={({ position }) => String(position)}
        renderItem={(question) => (
          <ReviewedQuestion
            title={joinDetails(
              `Question ${question.position + 1}`,
              question.answer === null && 'Skipped',
            )}
            question={question}
            paper={paper}
          />
        )}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title="No questions here"
            message="Choose All to see the whole paper."
          />
        }
      />
    </Screen>
  );
}
