-- What version 1 of the relay stored, under the dev relay's secret. It is never edited.
CREATE TABLE public.households (
    id uuid NOT NULL,
    refresh_hash text NOT NULL,
    sealed_credentials text,
    linked_at timestamp with time zone NOT NULL,
    collected boolean DEFAULT false NOT NULL,
    turns jsonb DEFAULT '{}'::jsonb NOT NULL
);
CREATE TABLE public.migrations (
    id integer NOT NULL,
    name character varying(255) NOT NULL,
    run_on timestamp without time zone NOT NULL
);
CREATE SEQUENCE public.migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.migrations_id_seq OWNED BY public.migrations.id;
CREATE TABLE public.pending_links (
    code_hash text NOT NULL,
    refresh_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.requests (
    household_id uuid NOT NULL,
    request_id uuid NOT NULL,
    fingerprint text NOT NULL,
    sealed_outcome text,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.secret_check (
    only_row boolean DEFAULT true NOT NULL,
    fingerprint text NOT NULL,
    CONSTRAINT secret_check_only_row_check CHECK (only_row)
);
CREATE TABLE public.staff_sessions (
    token_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.support_messages (
    thread_id uuid NOT NULL,
    id text NOT NULL,
    body text NOT NULL,
    from_user boolean NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.support_threads (
    id uuid NOT NULL,
    token_hash text NOT NULL,
    last_at timestamp with time zone,
    waiting_since timestamp with time zone
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.households VALUES ('72cc0f03-790a-4d75-82d0-97337e210f67', 'CemVzrO1061HQZkmrihw91qYJ8Oo0aHVMlMMr_3E_2o', 'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0..q33QdZ6O9qtR3hp3.kKCH7MsJ-It08FkPTb-SDiWBkIwYTlMhIsPMj8M.4ZPmS1gpzPBDkO4Z4pBagg', '2027-01-07 22:30:25.939+00', true, '{"joke": 0}');
INSERT INTO public.migrations VALUES (1, '001_initial', '2027-01-07 22:30:25.897139');
INSERT INTO public.pending_links VALUES ('rzPQe4nvKaTPjA3-BvQl3RLcGEK-EVQ7V2AQK2S-b68', 'FMQ3P6B6BXeI2zM_itXgYPa5kEcm-qQ7JqEdZRnzaks', '2027-01-07 22:40:25.991+00');
INSERT INTO public.rate_limits VALUES ('new-links:127.0.0.1', 1, 1799361625989);
INSERT INTO public.rate_limits VALUES ('new-threads:127.0.0.1', 1, 1799364625995);
INSERT INTO public.rate_limits VALUES ('support-posts:6ad2fbf3-7942-4d3c-84bb-7323263d76e6', 1, 1799361626001);
INSERT INTO public.rate_limits VALUES ('wrong-passwords:127.0.0.1', 0, 1799361926010);
INSERT INTO public.requests VALUES ('72cc0f03-790a-4d75-82d0-97337e210f67', 'f562b1c5-6b81-48ff-965a-1b459b1e5ff8', 'QkddTaHdTd479N8D2t95CgZh1ZPved51ZpZjgr5CtVQ', 'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0..BUdUx0Id_tIWWGkA.61hT0LHvuFNsf8zwck5vYSX3cbt1JUzL6ST78FO2yiXgXjokxQa0H1Ceivwf--cip6M4IJolJt6E8-JXFNShxpFM7BMp0MUEreHpyW7rjg8gSGOGEzGsja9qMVbcp-6y0QUu5_tvgOvZZlkjWl_jLtNRjB3B9V8V5A.dFiQ548iYS_nG1FumApu0Q', '2027-01-07 23:30:25.973+00');
INSERT INTO public.secret_check VALUES (true, 'HpM7mMquAGapcgWyIaf_R49gfDGYU27ACAicqjMsrKs');
INSERT INTO public.staff_sessions VALUES ('E-Xcjprj_T9Zq9lfwelz-gujN_lKmhZlWMx26TJt7Rw', '2027-01-08 10:30:26.012+00');
INSERT INTO public.support_messages VALUES ('6ad2fbf3-7942-4d3c-84bb-7323263d76e6', 'f7b9e2ed-9cdf-420a-8eb5-68844f02b2e4', 'How do I slow the scan?', true, '2027-01-07 22:30:26.002+00');
INSERT INTO public.support_messages VALUES ('6ad2fbf3-7942-4d3c-84bb-7323263d76e6', 'echo-f7b9e2ed-9cdf-420a-8eb5-68844f02b2e4', 'You wrote: How do I slow the scan?', false, '2027-01-07 22:30:26.004+00');
INSERT INTO public.support_threads VALUES ('6ad2fbf3-7942-4d3c-84bb-7323263d76e6', '9j9sPwwVEKLy1hpiAxR6dtOJtic7q5_aUp0AiHGm34A', '2027-01-07 22:30:26.004+00', NULL);
SELECT pg_catalog.setval('public.migrations_id_seq', 1, true);
ALTER TABLE ONLY public.households
    ADD CONSTRAINT households_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.households
    ADD CONSTRAINT households_refresh_hash_key UNIQUE (refresh_hash);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.pending_links
    ADD CONSTRAINT pending_links_pkey PRIMARY KEY (code_hash);
ALTER TABLE ONLY public.pending_links
    ADD CONSTRAINT pending_links_refresh_hash_key UNIQUE (refresh_hash);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY (household_id, request_id);
ALTER TABLE ONLY public.secret_check
    ADD CONSTRAINT secret_check_pkey PRIMARY KEY (only_row);
ALTER TABLE ONLY public.staff_sessions
    ADD CONSTRAINT staff_sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_message_id UNIQUE (thread_id, id);
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_pkey PRIMARY KEY (thread_id, created_at);
ALTER TABLE ONLY public.support_threads
    ADD CONSTRAINT support_threads_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.support_threads
    ADD CONSTRAINT support_threads_token_hash_key UNIQUE (token_hash);
CREATE INDEX households_linked_at_idx ON public.households USING btree (linked_at) WHERE (NOT collected);
CREATE INDEX requests_expires_at_idx ON public.requests USING btree (expires_at);
CREATE INDEX support_threads_waiting_since_last_at_idx ON public.support_threads USING btree (waiting_since, last_at DESC) WHERE (last_at IS NOT NULL);
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.support_threads(id) ON DELETE CASCADE;
