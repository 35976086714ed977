-- Up Migration

-- Shapes that an operator adds to the bundled ones.
CREATE TABLE chord_shapes (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  symbol text NOT NULL CHECK (symbol ~ '^[A-G]'),
  instrument text NOT NULL CHECK (instrument IN ('guitar', 'piano')),
  frets integer[] CHECK (cardinality(frets) = 6 AND frets <@ '{-1,0,1,2,3,4,5}'),
  fingers integer[] CHECK (cardinality(fingers) = 6 AND fingers <@ '{0,1,2,3,4}'),
  base_fret integer CHECK (base_fret BETWEEN 1 AND 20),
  notes text[] CHECK (array_to_string(notes, ' ', '?') ~ '^[A-G][#b]?( [A-G][#b]?)*$'),
  CONSTRAINT chord_shapes_instrument_columns CHECK (
    CASE instrument
      WHEN 'guitar' THEN num_nulls(frets, fingers, base_fret) = 0 AND notes IS NULL
      ELSE num_nonnulls(frets, fingers, base_fret) = 0 AND notes IS NOT NULL
    END
  )
);
