-- The part of questions_used_this_week that an anonymous user took over from a signed-out account.
ALTER TABLE users ADD COLUMN carried_question_count integer NOT NULL DEFAULT 0;
