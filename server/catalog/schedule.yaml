# The sound of the day, one "YYYY-MM-DD: <sound id>" line per UTC date.
# On a date without a line, the app rotates through the whole catalog.
