import { MAX_IMPORT_BYTES } from '@frontbench/rules/imports';
import { MEGABYTE } from '@frontbench/rules/files';
import { MAX_QUESTIONS } from '@frontbench/rules/tests';
import { useFileExport } from '../../api/files';
import styles from '../../styles/authoring/editorStyles';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';

const TEMPLATE = { path: '/questions/template', fileName: 'questions-template.csv' };
const AIKEN_EXAMPLE = 'What is the SI unit of force?\nA. Joule\nB. Newton\nANSWER: B';

export default function ImportGuide() {
  const templateExport = useFileExport();
  return (
    <>
      <Card>
        <AppText variant="heading">From Excel or CSV</AppText>
        <AppText>
          One question in each row, under the columns Question, A to F, Answer, Marks, Negative
          marks, Topic and Explanation.
        </AppText>
        <Button
          variant="secondary"
          icon="download-outline"
          label="Get the template"
          requiresNetwork
          isLoading={templateExport.isPending}
          style={styles.inlineButton}
          onPress={() => templateExport.mutate(TEMPLATE)}
        />
      </Card>
      <Card>
        <AppText variant="heading">From Moodle</AppText>
        <AppText>A GIFT file, or an Aiken text file like this one:</AppText>
        <AppText variant="caption" selectable style={styles.sample}>
          {AIKEN_EXAMPLE}
        </AppText>
      </Card>
      <AppText variant="caption" isCentered>
        Up to {MAX_QUESTIONS} questions and {MAX_IMPORT_BYTES / MEGABYTE} MB. You will see the
        questions before they are added.
      </AppText>
    </>
  );
}
