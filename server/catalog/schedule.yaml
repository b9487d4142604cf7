# The sound of the day, one "YYYY-MM-DD: <sound id>" line per UTC date.
# On a date without a line, the app rotates through the whole catalog.
# Each day features a Pro sound in a new mood, and each Saturday a party beat.

2027-01-10: the-last-slice

2027-01-11: get-well-old-enemy
2027-01-12: go-on-without-me
2027-01-13: great-plan
2027-01-14: you-came-back
2027-01-15: the-haircut
2027-01-16: wait-for-the-drop
2027-01-17: lights-out

2027-01-18: no-gossip
2027-01-19: plant-parent
2027-01-20: smart-alarm
2027-01-21: rise-and-shine
2027-01-22: under-the-bed
2027-01-23: here-for-the-dog
2027-01-24: king-of-the-street

2027-01-25: good-luck-today
2027-01-26: anything-is-fine
2027-01-27: huge-problem
2027-01-28: player-two
2027-01-29: the-missing-sock
2027-01-30: i-know-every-word
2027-01-31: first-contact

2027-02-01: we-won
2027-02-02: morning-routine
2027-02-03: study-session
2027-02-04: anything-for-you
2027-02-05: bedroom-forecast
2027-02-06: grand-entrance
2027-02-07: good-night-brain

2027-02-08: on-a-budget
2027-02-09: limited-edition
2027-02-10: not-a-robot
2027-02-11: just-a-leak
2027-02-12: go-on-without-me
2027-02-13: my-one-move
2027-02-14: forbidden-love

2027-02-15: the-haircut
2027-02-16: you-came-back
2027-02-17: great-plan
2027-02-18: good-luck-today
2027-02-19: no-gossip
2027-02-20: here-for-the-dog
2027-02-21: anything-is-fine

2027-02-22: the-last-slice
2027-02-23: rise-and-shine
2027-02-24: smart-alarm
2027-02-25: get-well-old-enemy
2027-02-26: king-of-the-street
2027-02-27: i-know-every-word
2027-02-28: huge-problem

2027-03-01: player-two
2027-03-02: good-night-brain
2027-03-03: on-a-budget
2027-03-04: morning-routine
2027-03-05: study-session
2027-03-06: wait-for-the-drop
2027-03-07: the-missing-sock

2027-03-08: not-a-robot
2027-03-09: just-a-leak
2027-03-10: under-the-bed
2027-03-11: anything-for-you
2027-03-12: plant-parent
2027-03-13: grand-entrance
2027-03-14: forbidden-love

2027-03-15: bedroom-forecast
2027-03-16: limited-edition
2027-03-17: we-won
2027-03-18: first-contact
2027-03-19: lights-out
2027-03-20: my-one-move
2027-03-21: get-well-old-enemy

2027-03-22: anything-is-fine
2027-03-23: huge-problem
2027-03-24: the-haircut
2027-03-25: great-plan
2027-03-26: king-of-the-street
2027-03-27: i-know-every-word
2027-03-28: no-gossip

2027-03-29: rise-and-shine
2027-03-30: good-night-brain
2027-03-31: player-two
2027-04-01: not-a-robot
2027-04-02: you-came-back
2027-04-03: wait-for-the-drop
2027-04-04: on-a-budget

2027-04-05: under-the-bed
2027-04-06: anything-for-you
2027-04-07: bedroom-forecast
2027-04-08: morning-routine
2027-04-09: study-session
2027-04-10: here-for-the-dog
2027-04-11: the-missing-sock

2027-04-12: we-won
2027-04-13: plant-parent
2027-04-14: good-luck-today
2027-04-15: limited-edition
2027-04-16: the-last-slice
2027-04-17: my-one-move
2027-04-18: go-on-without-me

2027-04-19: just-a-leak
2027-04-20: first-contact
2027-04-21: lights-out
2027-04-22: forbidden-love
2027-04-23: smart-alarm
2027-04-24: grand-entrance
2027-04-25: great-plan

2027-04-26: the-haircut
2027-04-27: no-gossip
2027-04-28: you-came-back
2027-04-29: huge-problem
2027-04-30: on-a-budget
2027-05-01: i-know-every-word
2027-05-02: rise-and-shine

2027-05-03: good-night-brain
2027-05-04: we-won
2027-05-05: plant-parent
2027-05-06: bedroom-forecast
2027-05-07: get-well-old-enemy
2027-05-08: wait-for-the-drop
2027-05-09: player-two
