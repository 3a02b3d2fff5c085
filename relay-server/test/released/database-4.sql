-- What version 4 of the relay's database held, under the dev relay's secret. It is never edited.
CREATE TABLE public.bed_permits (
    household_id uuid NOT NULL,
    id uuid NOT NULL,
    issued_at timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
    spent boolean DEFAULT false NOT NULL,
    cancelled boolean DEFAULT false NOT NULL
);
CREATE TABLE public.households (
    id uuid NOT NULL,
    refresh_hash text NOT NULL,
    sealed_credentials text,
    linked_at timestamp with time zone NOT NULL,
    collected boolean DEFAULT false NOT NULL,
    turns jsonb DEFAULT '{}'::jsonb NOT NULL,
    used_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.intercom_invites (
    intercom_id uuid NOT NULL,
    listener_id uuid NOT NULL,
    code_hash text NOT NULL,
    sealed_names text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.intercom_listeners (
    id uuid NOT NULL,
    intercom_id uuid NOT NULL,
    token_hash text NOT NULL,
    sealed_names text NOT NULL,
    paired_at timestamp with time zone DEFAULT now() NOT NULL,
    heard_at timestamp with time zone DEFAULT '-infinity'::timestamp with time zone NOT NULL,
    ringing_for text
);
CREATE TABLE public.intercom_messages (
    listener_id uuid NOT NULL,
    to_app boolean NOT NULL,
    id text NOT NULL,
    place bigint NOT NULL,
    sealed_body text,
    expires_at timestamp with time zone NOT NULL
);
ALTER TABLE public.intercom_messages ALTER COLUMN place ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.intercom_messages_place_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.intercoms (
    id uuid NOT NULL,
    token_hash text NOT NULL,
    seen_at timestamp with time zone DEFAULT now() NOT NULL,
    call_id text,
    called_at timestamp with time zone,
    calling boolean DEFAULT false NOT NULL,
    answered_by uuid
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
CREATE TABLE public.revocations (
    id uuid NOT NULL,
    sealed_credentials text,
    next_try_at timestamp with time zone NOT NULL,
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
    waiting_since timestamp with time zone,
    used_at timestamp with time zone DEFAULT now() NOT NULL,
    last_asked_at timestamp with time zone
);
ALTER TABLE ONLY public.migrations ALTER COLUMN id SET DEFAULT nextval('public.migrations_id_seq'::regclass);
INSERT INTO public.bed_permits VALUES ('60ddd93f-dba2-481a-9c36-bdf384439263', 'b31c1a93-3bf4-4aec-9dc3-0ff4fff14aa5', '2027-01-08 07:32:47.951093+00', false, false);
INSERT INTO public.households VALUES ('60ddd93f-dba2-481a-9c36-bdf384439263', 'tJ43PfvO4JkABv3hOHkNjpNGN_peGjT3SQStjWlxYTE', 'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0..Vc28XL3KJyHVavht.rNLUqNUh_790tRe3PudsZ2fcyfG4TOYZHn-FVuA.kRK0yqzhvyiPSlJuLpoHAA', '2027-01-08 07:32:47.777+00', true, '{"joke": 0}', '2027-01-08 07:32:47.825+00');
INSERT INTO public.intercom_invites VALUES ('227ba1b1-bc9f-4998-8ce9-82990b5b3256', '5376eae7-3906-40e7-9292-973504d81fb5', 'GRBsNTY5e3guIPkBnrtxJWNAgTrOiMkd6PDApKFvlYE', 'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0..Pl7coJRrDEOvQgsF.l_GHA3NboTCwfL4jftGCnSPAKlC8GLg3UzXOyvSqt7G1xI_PM7zuLjfJag.TQRzQ_31MEqGzqGG-LftMA', '2027-01-08 07:42:48.231+00');
INSERT INTO public.intercom_listeners VALUES ('8c8a3cac-c2a1-453c-8007-ca099dde8011', '227ba1b1-bc9f-4998-8ce9-82990b5b3256', 'KYh0XSTodd9t_nzk_uae5Q3TzEP9yGFRye_CYBR1ig0', 'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0..bvCMeW0M3GZ4Nf5E.aW7uBPqEl0ZwUBEDmqKczgUtS5P63Bpg3jgxBfrcvwIigdNUxcfMVbRN5_E.WzKzRMFhUs2RxyMKSjuy5g', '2027-01-08 07:32:48.176419+00', '-infinity', NULL);
INSERT INTO public.intercom_messages OVERRIDING SYSTEM VALUE VALUES ('8c8a3cac-c2a1-453c-8007-ca099dde8011', false, 'tea', 1, 'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0..oW4RNvlMBXn3PriR.VmLPwZX_HCRmDOOHDPaxZxPlRE7UU5mLcKRZjL3BBkrTm-rmzR0x-ui3uvNyWi_BP18Aij1qCIlBz1ir3uep02wQ2r0cGRX2-XwT.RqM_EjZXvjYGF0vMcy9Q9Q', '2027-01-09 07:27:48.19+00');
INSERT INTO public.intercoms VALUES ('227ba1b1-bc9f-4998-8ce9-82990b5b3256', 'sMQGR_iZqvHvI4fb3rHtBRfssjdQSVcWtGRvPUWfkkE', '2027-01-08 07:32:48.20642+00', 'night', '2027-01-08 07:32:48.205+00', true, NULL);
INSERT INTO public.migrations VALUES (1, '001_initial', '2027-01-08 07:32:47.65931');
INSERT INTO public.migrations VALUES (2, '002_bed_permits', '2027-01-08 07:32:47.673515');
INSERT INTO public.migrations VALUES (3, '003_housekeeping', '2027-01-08 07:32:47.675874');
INSERT INTO public.migrations VALUES (4, '004_intercoms', '2027-01-08 07:32:47.681987');
INSERT INTO public.pending_links VALUES ('SGO2O_CK5qVD51nvBZlRB6mZXwx8YJnlox7RJ6KOzhk', 'yGFLL7JhUDWuzbHFW0gxoosHnybMZ-WoUOCsanfsTm4', '2027-01-08 07:42:48.044+00');
INSERT INTO public.rate_limits VALUES ('new-links:127.0.0.1', 1, 1799394168041);
INSERT INTO public.rate_limits VALUES ('new-threads:127.0.0.1', 1, 1799397168050);
INSERT INTO public.rate_limits VALUES ('support-posts:359d709c-a39d-4fb2-b436-524dec208630', 1, 1799394168063);
INSERT INTO public.rate_limits VALUES ('wrong-passwords:127.0.0.1', 0, 1799394468080);
INSERT INTO public.rate_limits VALUES ('new-intercoms:127.0.0.1', 1, 1799397168122);
INSERT INTO public.rate_limits VALUES ('wrong-codes:127.0.0.1', 0, 1799394168174);
INSERT INTO public.rate_limits VALUES ('intercom-posts:227ba1b1-bc9f-4998-8ce9-82990b5b3256', 1, 1799394168185);
INSERT INTO public.rate_limits VALUES ('invites:227ba1b1-bc9f-4998-8ce9-82990b5b3256', 2, 1799394168148);
INSERT INTO public.requests VALUES ('60ddd93f-dba2-481a-9c36-bdf384439263', 'b8c859a9-7b6d-4029-95e1-971dff001fed', 'wTtJiCyypVb9wTZRdCuI7Cbs_HDuXAQbtT7RxJiJqaM', 'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0..35-Lqwvl6x2qJR_l.tJnhXLBVM5V6RFZrfhnXyj1RDLCjvZV5j8LY4MbOKDHwfTQ9Bp2uKAL_rObr5pEWGwOXaziz1Yn8E0AH-iOHTpyofbivKvMkKivqDKQyZpSkIh5Qi_vaL-7jBt54WuqqXzE9TnIdog.beuHwtZ2QIwWodqtov6PcA', '2027-01-08 08:32:47.866+00');
INSERT INTO public.revocations VALUES ('3ef70bd6-21e6-48b3-a712-17447bcfb065', 'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0.._645ofhcQ8wblI8I.cYqZ7CVA6108wPpCgKpj5hGdfVGuvlwA3Gzj1aQ.i2F_3ucXEAXI8e3u50IeUA', '2027-01-08 07:32:48.028+00', '2027-04-08 07:32:48.028+00');
INSERT INTO public.secret_check VALUES (true, 'HpM7mMquAGapcgWyIaf_R49gfDGYU27ACAicqjMsrKs');
INSERT INTO public.staff_sessions VALUES ('q43YE3bdTUslb6aGm-9c2xbWdXuNNrtAEEfjLfq0_YY', '2027-01-08 19:32:48.082+00');
INSERT INTO public.support_messages VALUES ('359d709c-a39d-4fb2-b436-524dec208630', 'bb20424c-302d-4ce5-818b-1d6c42fdf139', 'How do I slow the scan?', true, '2027-01-08 07:32:48.065+00');
INSERT INTO public.support_messages VALUES ('359d709c-a39d-4fb2-b436-524dec208630', 'a0913c15-3f55-4a48-9fe8-3953aaf80162', 'In Settings, under Switch.', false, '2027-01-08 07:32:48.113+00');
INSERT INTO public.support_threads VALUES ('359d709c-a39d-4fb2-b436-524dec208630', '0QlYDNKd3IW_q-RyElC44sDOmLoYgcWCnnKfRj8lI0U', '2027-01-08 07:32:48.113+00', NULL, '2027-01-08 07:32:48.052+00', '2027-01-08 07:32:48.065+00');
SELECT pg_catalog.setval('public.intercom_messages_place_seq', 1, true);
SELECT pg_catalog.setval('public.migrations_id_seq', 4, true);
ALTER TABLE ONLY public.bed_permits
    ADD CONSTRAINT bed_permits_pkey PRIMARY KEY (household_id, id);
ALTER TABLE ONLY public.households
    ADD CONSTRAINT households_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.households
    ADD CONSTRAINT households_refresh_hash_key UNIQUE (refresh_hash);
ALTER TABLE ONLY public.intercom_invites
    ADD CONSTRAINT intercom_invites_code_hash_key UNIQUE (code_hash);
ALTER TABLE ONLY public.intercom_invites
    ADD CONSTRAINT intercom_invites_pkey PRIMARY KEY (intercom_id);
ALTER TABLE ONLY public.intercom_listeners
    ADD CONSTRAINT intercom_listeners_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.intercom_listeners
    ADD CONSTRAINT intercom_listeners_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.intercom_messages
    ADD CONSTRAINT intercom_messages_pkey PRIMARY KEY (listener_id, to_app, id);
ALTER TABLE ONLY public.intercoms
    ADD CONSTRAINT intercoms_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.intercoms
    ADD CONSTRAINT intercoms_token_hash_key UNIQUE (token_hash);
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
ALTER TABLE ONLY public.revocations
    ADD CONSTRAINT revocations_pkey PRIMARY KEY (id);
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
CREATE INDEX households_used_at_idx ON public.households USING btree (used_at);
CREATE INDEX intercom_listeners_intercom_id_idx ON public.intercom_listeners USING btree (intercom_id);
CREATE INDEX intercom_messages_expires_at_idx ON public.intercom_messages USING btree (expires_at);
CREATE INDEX requests_expires_at_idx ON public.requests USING btree (expires_at);
CREATE INDEX support_threads_used_at_idx ON public.support_threads USING btree (used_at);
CREATE INDEX support_threads_waiting_since_last_at_idx ON public.support_threads USING btree (waiting_since, last_at DESC) WHERE (last_at IS NOT NULL);
ALTER TABLE ONLY public.intercom_invites
    ADD CONSTRAINT intercom_invites_intercom_id_fkey FOREIGN KEY (intercom_id) REFERENCES public.intercoms(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.intercom_listeners
    ADD CONSTRAINT intercom_listeners_intercom_id_fkey FOREIGN KEY (intercom_id) REFERENCES public.intercoms(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.intercom_messages
    ADD CONSTRAINT intercom_messages_listener_id_fkey FOREIGN KEY (listener_id) REFERENCES public.intercom_listeners(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.support_messages
    ADD CONSTRAINT support_messages_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.support_threads(id) ON DELETE CASCADE;
