import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Checkbox } from '../common/Checkbox';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { CommunityRules } from './CommunityRules';
import {
  MAXIMUM_TAG_COUNT,
  MAXIMUM_TITLE_LENGTH,
  splitTags,
  type PublishFormValues,
} from './publishFormSchema';
import { TagChips } from './TagChips';

const SUGGESTED_TAGS = [
  'islands',
  'war',
  'fantasy',
  'real map',
  'peaceful',
  'survival',
  'pixel art',
];
const SHOWN_SUGGESTION_COUNT = 3;
const RULES_LABEL = 'I accept the community rules';

export function PublishFields({ control }: { control: Control<PublishFormValues> }): ReactElement {
  const title = useController({ control, name: 'title' });
  const tags = useController({ control, name: 'tags' });
  const rules = useController({ control, name: 'acceptsRules' });
  const tagList = splitTags(tags.field.value);
  const suggestions = SUGGESTED_TAGS.filter((tag) => !tagList.includes(tag));

  return (
    <>
      <TextField
        label="Title"
        value={title.field.value}
        onChangeText={title.field.onChange}
        errorMessage={title.fieldState.error?.message}
        maxLength={MAXIMUM_TITLE_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <View>
        <TextField
          label="Tags"
          placeholder={`Up to ${MAXIMUM_TAG_COUNT}, with commas between`}
          value={tags.field.value}
          onChangeText={tags.field.onChange}
          errorMessage={tags.fieldState.error?.message}
          autoCapitalize="none"
          returnKeyType="done"
        />
        {tagList.length < MAXIMUM_TAG_COUNT && (
          <TagChips
            tags={suggestions.slice(0, SHOWN_SUGGESTION_COUNT)}
            actionLabel="Add the tag"
            onPress={(tag) => tags.field.onChange([...tagList, tag].join(', '))}
          />
        )}
      </View>
      <Section title="Community rules">
        <Checkbox label={RULES_LABEL} isChecked={rules.field.value} onChange={rules.field.onChange}>
          <AppText variant="bodyStrong">{RULES_LABEL}</AppText>
          {rules.fieldState.error && (
            <AppText role="alert" variant="caption" color="danger">
              {rules.fieldState.error.message}
            </AppText>
          )}
        </Checkbox>
        <CommunityRules />
      </Section>
    </>
  );
}
