alias: Glancewell bed step
description: Runs one motor of a bed for 1.5 seconds, then stops it.
mode: single
max_exceeded: silent
sequence:
  # A call that comes late moves nothing.
  - if: '{{ now().timestamp() <= start_by | default(0) }}'
    then:
      - parallel:
          # The call that starts a motor can take any time to return.
          - sequence:
              - action: "cover.{{ 'open' if up else 'close' }}_cover"
                target: { entity_id: '{{ motor }}' }
                continue_on_error: true
              - sequence: &run_then_stop
                  - wait_template: "{{ is_state(motor, ['opening', 'closing']) }}"
                    timeout: 1.5
                  - delay: '{{ 1.5 if wait.completed else 0 }}'
                  - action: cover.stop_cover
                    target: { entity_id: '{{ motor }}' }
                    continue_on_error: true
          # So stops go on beside it, until the motor has run and is still.
          - repeat:
              sequence: *run_then_stop
              until: >-
                {% set tries = 4 if state_attr(motor, 'assumed_state') else 8 %}
                {{ repeat.index >= 20 if is_state(motor, ['opening', 'closing', 'unavailable'])
                   else wait.completed or repeat.index >= tries }}
  # The caller sets start_by from this.
  - variables:
      clock: { now: '{{ now().timestamp() }}' }
  - stop: Done
    response_variable: clock
