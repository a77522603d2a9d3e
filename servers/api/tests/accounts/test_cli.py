async def test_invite_sends_a_confirmation(run_command, deliver_mail, mailbox):
    await run_command("users", "invite", "New@Example.com", "--language", "sv")
    await deliver_mail()

    assert mailbox.list_recipients() == ["new@example.com"]
    assert mailbox.messages[0]["Subject"] == "Bekräfta din e-postadress för Smultron"


async def test_invite_rejects_a_malformed_email(run_command):
    assert (await run_command("users", "invite", "nobody")).exit_code == 2


async def test_list_prints_each_account(run_command, user):
    result = await run_command("users", "list")

    assert result.output == f"{user.email}\t{user.created_at:%F}\ttraveller\tTest Traveller\n"


async def test_grant_editor_sets_the_role(run_command, user):
    await run_command("users", "grant-editor", user.email)

    assert "\teditor\t" in (await run_command("users", "list")).output


async def test_revoke_editor_clears_the_role(run_command, create_user):
    editor = await create_user(is_editor=True)

    await run_command("users", "revoke-editor", editor.email)

    assert "\ttraveller\t" in (await run_command("users", "list")).output


async def test_delete_removes_the_account(run_command, user):
    await run_command("users", "delete", user.email, "--yes")

    assert (await run_command("users", "list")).output == ""


async def test_delete_keeps_the_account_when_declined(run_command, user):
    await run_command("users", "delete", user.email, stdin="n\n")

    assert user.email in (await run_command("users", "list")).output
