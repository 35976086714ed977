import { readSongFile } from '@stuti/formats/read-song-file';
import type { FileReport } from '@stuti/types';

export async function readReports(name: string, content: string | Uint8Array, language?: string) {
  const reports: FileReport[] = [];
  for await (const report of readSongFile(name, Buffer.from(content), { language }))
    reports.push(report);
  return reports;
}

/** Reads a file that holds one valid song, and throws the report otherwise. */
export async function readOneSong(content: string | Uint8Array, name = 'song.txt') {
  const [report] = await readReports(name, content);
  if (report.songs.length !== 1) throw new Error(`Expected one song: ${JSON.stringify(report)}`);
  return report.songs[0];
}

export const SAMPLE_BODY = `{verse 1}
[D]Morning [A/C#]light is on the [G]hill
And the [Em]river’s voice is [A]still

{chorus}
[G]Sing to Him who [D]made the day
[Bm7]Walk with Him a[A]long the [D]way

{verse 2}
Evening comes with gentle rain
He will bring the dawn again`;

const PLAIN_STANZAS = `Verse 1
Morning light is on the hill
And the river’s voice is still

Chorus
Sing to Him who made the day
Walk with Him along the way

Verse 2
Evening comes with gentle rain
He will bring the dawn again
`;

/** One model-written song in each text format, keyed by the format's name. */
export const SAMPLE_FILES = {
  'json-lines': `${JSON.stringify({ title: 'Morning Light', language: 'en', songwriters: ['Zoé Rao'], year: 2020, body: SAMPLE_BODY })}\n`,

  chordpro: `{title: Morning Light}
{lyricist: Zoé Rao}
{composer: Ben Das}
{key: D}
{copyright: 2020 Hill Music}

[D]Morning [A/C#]light is on the [G]hill
And the [Em]river’s voice is [A]still

{start_of_chorus}
[G]Sing to Him who [D]made the day
[Bm7]Walk with Him a[A]long the [D]way
{end_of_chorus}

Evening comes with gentle rain
He will bring the dawn again

{chorus}
`,

  onsong: `Morning Light
Hill Choir
Author: Zoé Rao; Ben Das
Key: D
Flow: V1 C V2 C
Book: Hill Songs
Number: 12
Copyright: 2020 Hill Music

Verse 1:
[D]Morning [A/C#]light is on the [G]hill
And the [Em]river’s voice is [A]still

Chorus:
[G]Sing to Him who [D]made the day
*[Bm7]Walk with Him a[A]long the [D]way

Verse 2:
Evening comes with gentle rain
He will bring the dawn again
`,

  'chords-over-lyrics': `Morning Light

[Verse 1]
D       A/C#            G
Morning light is on the hill
        Em               A
And the river’s voice is still

[Chorus]
G               D
Sing to Him who made the day
Bm7            A        D
Walk with Him along the way

[Verse 2]
Evening comes with gentle rain
He will bring the dawn again
`,

  'plain-text': `Morning Light\n\n${PLAIN_STANZAS}`,

  songselect: `Morning Light

${PLAIN_STANZAS}
CCLI Song # 1234567
Zoé Rao | Ben Das
© 2020 Hill Music
For use solely with the SongSelect Terms of Use.
CCLI License # 00000
`,

  openlyrics: `<?xml version="1.0" encoding="UTF-8"?>
<song xmlns="http://openlyrics.info/namespace/2009/song" version="0.9">
  <properties>
    <titles><title>Morning Light</title></titles>
    <authors><author>Zoé Rao</author><author type="music">Ben Das</author></authors>
    <copyright>2020 Hill Music</copyright>
    <key>D</key>
    <verseOrder>v1 c v2 c</verseOrder>
    <songbooks><songbook name="Hill Songs" entry="12"/></songbooks>
  </properties>
  <lyrics>
    <verse name="v1">
      <lines>
        <chord root="D"/>Morning <chord root="A" bass="C#"/>light is on the <chord root="G">hill</chord><br/>
        And the <chord root="E" structure="min"/>river’s voice is <chord root="A"/>still
      </lines>
    </verse>
    <verse name="c">
      <lines>
        <chord root="G"/>Sing to Him who <chord root="D"/>made the day<br/>
        <chord root="B" structure="m3-5-m7"/>Walk with Him a<chord root="A"/>long the <chord root="D"/>way
      </lines>
    </verse>
    <verse name="v2">
      <lines>Evening comes with gentle rain<br/>He will bring the dawn again</lines>
    </verse>
  </lyrics>
</song>
`,

  opensong: `<?xml version="1.0" encoding="UTF-8"?>
<song>
  <title>Morning Light</title>
  <author>Zoé Rao &amp; Ben Das</author>
  <copyright>2020 Hill Music</copyright>
  <presentation>V1 C V2 C</presentation>
  <key>D</key>
  <hymn_number>Hill Songs 12</hymn_number>
  <lyrics>[V1]
.D       A/C#            G
 Morning light is on the hill
.        Em               A
 And the river’s voice is still

[C]
.G               D
 Sing to Him who made the day
.Bm7              A        D
 Walk with Him a__long the way

[V2]
 Evening comes with gentle rain
 He will bring the dawn again
</lyrics>
</song>
`,

  videopsalm: `{Songs:[{ID:12,Author:"Zoé Rao",Composer:"Ben Das",Key:"D",Copyright:"2020 Hill Music",
Sequence:"V1 C1 V2 C1",Verses:[{
Text:"[D]Morning [A/C#]light is on the [G]hill
And the [Em]river’s voice is [A]still"},{Tag:1,
Text:"[G]Sing to Him who [D]made the day
[Bm7]Walk with Him a[A]long the [D]way"},{ID:2,
Text:"Evening comes with gentle rain
He will bring the dawn again"}],
Text:"Morning Light"}],
Text:"Hill Songs"}
`,
};
