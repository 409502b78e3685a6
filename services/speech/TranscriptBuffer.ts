import type { Transcript } from './SpeechService';

/** Joins a recognizer's segments. Each result replaces the open segment; a final one closes it. */
export class TranscriptBuffer {
  private readonly segments: string[] = [];
  private interimText = '';

  getTranscript(): Transcript {
    return { committedText: this.segments.join(' '), interimText: this.interimText };
  }

  /** A blank `text` keeps the open segment, because a final result can be blank. */
  addResult(text: string, isFinal: boolean): void {
    // On iOS 18 the library marks a pause as final, and the real final can then repeat that text.
    const isRepeatedFinal = isFinal && this.interimText === '' && text === this.segments.at(-1);
    if (text !== '' && !isRepeatedFinal) this.interimText = text;
    if (isFinal) this.commitInterim();
  }

  commitInterim(): void {
    if (this.interimText !== '') this.segments.push(this.interimText);
    this.interimText = '';
  }
}
