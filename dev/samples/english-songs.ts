import type { SampleSong } from './sample-song';

export const ENGLISH_SONGS: SampleSong[] = [
  {
    hymnNumber: 1,
    title: 'Shepherd of the Quiet Hills',
    originalKey: 'G',
    timeSignature: '4/4',
    tempoBpm: 76,
    topics: ['Psalm 23', 'Trust', 'Guidance', 'Peaceful', 'Contemporary'],
    body: `{verse 1}
[G]Shepherd of the [C]quiet [D/F#]hills, You [G]know me by my name
You [Am]walk me where the [C]water rests, and [D]every day the same
You [G]mend the heart that [C]wandered [D/F#]off, You [Em]turn my feet around
And [Am]set me on the [D]homeward road, on [G]good and level ground

{chorus}
[C]I have all I [G]need in You, [Am]morning, noon and [Em]night
[C]Mercy at my [G/B]back, O Lord, and [Am]up a[D]head Your [G]light

{verse 2}
[G]When the valley [C]hides the [D/F#]sun and [G]I can barely see
I [Am]hear Your staff u[C]pon the stones, a [D]step ahead of me
You [G]lay a table [C]in the [D/F#]wild, You [Em]fill my cup again
And [Am]keep a room with[D]in Your house for [G]days that have no end`,
  },
  {
    hymnNumber: 2,
    title: 'Lanterns over Bethlehem',
    originalKey: 'D',
    timeSignature: '3/4',
    tempoBpm: 96,
    topics: ['Christmas', 'Hope', 'Joyful', 'Carol'],
    body: `{verse 1}
[D]Lanterns burn low over [G]Bethlehem's [D]doors
[Bm]Travellers sleep on the [Em]cold earthen [A]floors
[D]Out in a stable, where [G]no one would [D]look
[G]Breathes the long [D/A]promise of [A7]prophet and [D]book

{chorus}
[G]Wake, little [D]town, for your [A]Saviour is [Bm]here
[G]Heaven has [D/F#]stooped and the [Em]far has come [A]near
[G]Wake, little [D]town, let the [A7]whole valley [D]hear

{verse 2}
[D]Shepherds come running with [G]frost on their [D]sleeves
[Bm]Bending their heads under [Em]low wooden [A]eaves
[D]He who hung stars in the [G]roof of the [D]sky
[G]Sleeps to the [D/A]sound of a [A7]soft lulla[D]by`,
  },
  {
    hymnNumber: 3,
    title: 'Every Breath a Hallelujah',
    originalKey: 'A',
    timeSignature: '4/4',
    tempoBpm: 124,
    topics: ['Praise', 'Call to Worship', 'Joyful', 'Contemporary'],
    order: ['intro', 'verse 1', 'chorus', 'verse 2', 'chorus', 'bridge', 'chorus'],
    body: `{intro}
[A] [E/G#] [F#m7] [Dadd9]

{verse 1}
[A]Bring the drum and [E/G#]bring the string
[F#m7]Bring the voice too [D]shy to sing
[A]From the rafters [E/G#]to the street
[F#m7]Praise Him with your [D]dancing feet

{chorus}
[D]Every breath a [A]hallelujah, [E]every heart a [F#m]song
[D]All that lives, lift [A/C#]up His name and [Esus4]pass the [E]praise a[A]long

{verse 2}
[A]Praise Him for the [E/G#]things He's done
[F#m7]Rescues counted [D]one by one
[A]Praise Him just for [E/G#]who He is
[F#m7]All the air we [D]breathe is His

{bridge}
[Bm7]Louder than the [A/C#]cymbals, [D]longer than our [E]days
[Bm7]Wider than the [A/C#]morning, [D]let there be [E]praise`,
  },
  {
    hymnNumber: 4,
    title: 'From the Deep I Call',
    originalKey: 'Em',
    timeSignature: '4/4',
    tempoBpm: 64,
    topics: ['Lent', 'Repentance', 'Prayer', 'Reflective', 'Hymn'],
    body: `{verse 1}
[Em]From the deep I [Am]call to You, [D]Lord, bend down and [G]hear
[C]If You kept a [Am]list of wrongs, [B7]who could venture [Em]near?

{chorus}
[C]I will wait, [G]I will wait, as [Am]watchmen wait for [Em]day
[C]You have mercy [G]yet to give, and [Am]none are [B7]turned a[Em]way

{verse 2}
[Em]All my hope is [Am]in Your word, [D]spoken long a[G]go
[C]Deeper than my [Am]deepest fall [B7]Your forgiveness [Em]flows

{verse 3}
[Em]People of the [Am]living God, [D]lift your weary [G]eyes
[C]He will pay the [Am]debt in full, [B7]sure as sun will [Em]rise`,
  },
  {
    hymnNumber: 5,
    title: 'The Stone Is in the Garden Grass',
    originalKey: 'E',
    timeSignature: '4/4',
    tempoBpm: 116,
    topics: ['Easter', 'Resurrection', 'Victory', 'Triumphant', 'Gospel'],
    body: `{verse 1}
The [E]women came with spices in the [A]grey before the [E]dawn
They [C#m]found the linen folded and the [F#m]frightened soldiers [B]gone

{chorus}
The [A]stone is in the [E]garden grass, the [B]grave is full of [C#m]sun
So [A]run and tell the [E/G#]others that our [F#m]risen [B7]Lord has [E]won

{verse 2}
He [E]spoke the name of Mary and her [A]weeping turned to [E]sight
He [C#m]speaks our names this morning and He [F#m]calls us into [B]light`,
  },
  {
    hymnNumber: 6,
    title: 'Bread upon the Table',
    originalKey: 'F',
    timeSignature: '3/4',
    tempoBpm: 72,
    topics: ['Communion', 'Grace', 'Reflective', 'Hymn'],
    body: `{verse 1}
[F]Bread upon the [Bb]table, [C]cup from hand to [F]hand
[Dm]Here the poor and [Gm]mighty [Bb]on one footing [C]stand

{chorus}
[Bb]Taste His loving[F]kindness, [Gm]come and be made [C]whole
[F]Jesus, [F7]host and [Bb]supper, [F/C]feeds the [C7]hungry [F]soul

{verse 2}
[F]Nothing we could [Bb]carry [C]bought a welcome [F]here
[Dm]Wounded hands have [Gm]set it, [Bb]love has drawn us [C]near`,
  },
  {
    hymnNumber: 7,
    title: 'You Crown the Fields',
    originalKey: 'C',
    timeSignature: '6/8',
    tempoBpm: 66,
    topics: ['Psalm 65', 'Harvest', 'Thanksgiving', 'Creation', 'Joyful', 'Folk'],
    body: `{verse 1}
You [C]visit the furrows and [F]soften the [C]clay
You [Am]send the long rains at the [Dm]close of the [G]day
The [C]seed in the darkness wakes [F]up at Your [C]call
And [F]soon by the [C/G]roadside the [G7]barley stands [C]tall

{chorus}
You [F]crown the fields, You [C]fill the year
Your [Dm]wagons spill their [G]grain
The [F]hills put on their [Em]festal [Am]green
And [Dm]we give [G7]thanks a[C]gain

{verse 2}
You [C]quiet the ocean, You [F]steady the [C]land
The [Am]sparrow and farmer both [Dm]eat from Your [G]hand
So [C]teach us to open our [F]barns and our [C]door
Till [F]none of our [C/G]neighbours go [G7]short any[C]more`,
  },
  {
    hymnNumber: 8,
    title: 'Keeper of My Going Out',
    originalKey: 'Bb',
    timeSignature: '4/4',
    tempoBpm: 80,
    topics: ['Psalm 121', 'Trust', 'Comfort', 'Peaceful', 'Contemporary'],
    order: ['verse 1', 'chorus', 'verse 2', 'chorus', 'ending'],
    body: `{verse 1}
I [Bb]search along the [Eb]mountain ridge for [Gm]help to come in [F]sight
But [Bb]He who raised the [Eb]mountains up is [Cm7]with me [F]through the [Bb]night

{chorus}
[Eb]Keeper of my [Bb/D]going out, [F]Keeper of my [Gm]rest
[Eb]All the roads I've [Bb/D]yet to walk [Cm7]You al[F]ready [Bb]blessed

{verse 2}
You [Bb]never tire, You [Eb]never doze, You [Gm]shade me from the [F]heat
And [Bb]where the path is [Eb]loose and steep You [Cm7]hold my [F]sliding [Bb]feet

{ending}
[Eb]Now and [F]always, a[Bb]men`,
  },
  {
    hymnNumber: 9,
    title: 'Good News on the Hillside',
    originalKey: 'G',
    timeSignature: '2/4',
    tempoBpm: 108,
    topics: ['Christmas', 'Salvation', 'Joyful', 'Children'],
    body: `{chorus}
[G]Good news on the [C]hillside, [D]good news in the [G]town
[Em]Clap your hands, you [Am]children, [D7]love is coming [G]down

{verse 1}
[G]Who will tell the [C]shepherds? [D]Angels in the [G]sky
[Em]Who will rock the [Am]baby? [D7]Mary, sitting [G]by

{verse 2}
[G]Who will lead the [C]wise men? [D]One bright travelling [G]star
[Em]Who will tell our [Am]neighbours? [D7]We will, where we [G]are`,
  },
  {
    hymnNumber: 10,
    title: 'Under the Darkened Noon',
    originalKey: 'Dm',
    timeSignature: '4/4',
    tempoBpm: 58,
    topics: ['Passion', 'Cross', 'Love', 'Reverent', 'Hymn'],
    body: `{verse 1}
[Dm]Under the darkened [Gm]noon He hung, [C]thirsting and a[F]lone
[Bb]Soldiers were casting [Gm]lots below for [A7]all that He could [Dm]own

{chorus}
[F]O what a love, to [C]stay for me, [Gm]when He could have [Dm]gone
[Bb]Children unborn will [Gm]hear it told: the [A7]saving work is [Dm]done

{verse 2}
[Dm]He did not hide His [Gm]face from grief, [C]did not scorn our [F]pain
[Bb]Ends of the earth, re[Gm]member Him, and [A7]turn to Him a[Dm]gain`,
  },
];
