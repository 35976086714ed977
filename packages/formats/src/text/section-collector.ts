import { getLyricLines } from '@stuti/core/chart/lyrics';
import { formatAnnotation } from '../draft/chord-text';
import type { DraftSection } from '../draft/song-draft';
import type { LabelLine } from './label-line';

/** Gathers lines into sections as labels, ChordPro environments and blank lines delimit them. */
export class SectionCollector {
  private readonly sections: DraftSection[] = [];
  private readonly writtenNames = new Set<string | null>();
  private openSection: DraftSection | null = null;
  /** Whether the open section has more than chords. */
  private hasWords = false;
  /** Whether the file puts a blank line under its labels, so that one marks no repeat. */
  private spacesLabels = false;
  private isInEnvironment = false;
  /** Remarks that belong to the next section that has lines. */
  private remarks: string[] = [];

  startEnvironment(name: string | null): void {
    // In "{comment: Chorus 2}" and then "{soc}", both name one section.
    const label = this.openSection?.lines.length === 0 ? this.openSection.name : null;
    if (!label?.startsWith(name ?? '')) this.startSection(name);
    this.isInEnvironment = true;
  }

  endEnvironment(): void {
    this.isInEnvironment = false;
    this.openSection = null;
  }

  addLabel({ name, isRepeat, playCount }: LabelLine): void {
    const namesOpenEnvironment = this.isInEnvironment && this.openSection?.lines.length === 0;
    if (namesOpenEnvironment) this.sections.pop();
    this.startSection(name);
    for (let count = 1; count < playCount; count += 1) this.sections.push({ name, lines: [] });
    if (isRepeat) this.openSection = null;
  }

  /** A blank line ends a section, unless it only parts a new label from its stanza. */
  addBlankLine(): void {
    if (!this.openSection || this.isInEnvironment) return;
    const { name, lines } = this.openSection;
    const isRepeat =
      name !== 'verse' && (this.writtenNames.has(name) || this.writtenNames.has(`${name} 1`));
    const awaitsWords = /^(?:verse|chorus)/.test(name ?? '') && !this.hasWords;
    if (lines.length === 0 && !isRepeat) this.spacesLabels = true;
    if (lines.length === 0 && !this.spacesLabels) this.openSection = null;
    if (lines.length > 0 && !awaitsWords) this.openSection = null;
  }

  addRemark(text: string): void {
    const lines = this.openSection?.lines.length ? this.openSection.lines : this.remarks;
    lines.push(formatAnnotation(text));
  }

  addLine(line: string): void {
    const section = this.openSection ?? this.startSection(null);
    if (this.remarks.length > 0) section.lines = section.lines.concat(this.remarks.splice(0));
    section.lines.push(line);
    this.hasWords ||= getLyricLines(line).length > 0;
    this.writtenNames.add(section.name);
  }

  finish(): DraftSection[] {
    const lastSection = this.sections.filter(({ lines }) => lines.length > 0).pop();
    if (lastSection) lastSection.lines = lastSection.lines.concat(this.remarks.splice(0));
    return this.sections;
  }

  private startSection(name: string | null): DraftSection {
    this.openSection = { name, lines: [] };
    this.hasWords = false;
    this.sections.push(this.openSection);
    return this.openSection;
  }
}
