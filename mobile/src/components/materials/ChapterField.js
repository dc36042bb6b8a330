import { useChapters } from '../../api/materials';
import SuggestionField from '../authoring/SuggestionField';

export default function ChapterField({ form, batchId }) {
  return (
    <SuggestionField
      form={form}
      name="chapter"
      label="Chapter (optional)"
      suggestions={useChapters(batchId).data?.items}
    />
  );
}
