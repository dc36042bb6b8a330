import { getGivenName } from '@frontbench/rules/text';
import { useNavigation } from '@react-navigation/native';
import ChipGroup from '../ChipGroup';

/** Header chips for `selection`, from useChildSelection. `children` follow the last chip. */
export default function ChildSwitcher({ selection: { activeLinks, selectedLink }, children }) {
  const navigation = useNavigation();
  const givenNames = activeLinks.map(({ studentName }) => getGivenName(studentName));
  // Siblings whose family name is written first need their full names.
  const areGivenNamesUnique = new Set(givenNames).size === givenNames.length;
  const options = activeLinks.map((link, index) => ({
    value: link.studentId,
    label: areGivenNamesUnique ? givenNames[index] : link.studentName,
  }));
  return (
    <ChipGroup
      isOnDark
      label="Child"
      options={options}
      value={selectedLink?.studentId}
      onChange={(studentId) => navigation.setParams({ studentId })}
    >
      {children}
    </ChipGroup>
  );
}
