-- Lists look up these tables by id for each of their rows. A hash index reads one page where the primary key reads three.
create index on users using hash (id);
create index on sessions using hash (id);
create index on instructors using hash (user_id);
create index on classes using hash (id);
create index on conversations using hash (id);
