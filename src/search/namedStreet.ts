import {containsIndex} from './alignName';
import {compareStreet} from './compareStreet';
import {TYPE_WORDS} from './parseName';
import type {ParsedTranscript} from './parseTranscript';
import type {IndexedProperty, VoiceIndex} from './voiceIndex';

/**
 * Returns the properties on a street that the naming words denote by
 * themselves, as "roy street" and "queen anne apartments" do.
 */
export function findEntriesOnNamedStreet<T>(
  index: VoiceIndex<T>,
  {words, mentions}: ParsedTranscript,
  namingIndexes: readonly number[],
): IndexedProperty<T>[] {
  const indexes = namingIndexes.filter(
    wordIndex => !TYPE_WORDS.has(words[wordIndex] ?? ''),
  );
  const mentionedEntries = mentions
    .filter(mention =>
      indexes.every(wordIndex => containsIndex(mention, wordIndex)),
    )
    .flatMap(mention =>
      (index.entriesByStreetName.get(mention.nameKey) ?? []).filter(
        entry => !compareStreet(words, mention, entry).isContradicted,
      ),
    );
  const text = indexes.map(wordIndex => words[wordIndex]).join(' ');
  return [...mentionedEntries, ...(index.entriesByStreetWord.get(text) ?? [])];
}
