package httpapi

import (
	"context"

	"vizita.app/server/internal/account"
)

// RequestCode implements POST /auth/code/request.
func (h *Handlers) RequestCode(
	ctx context.Context, request RequestCodeRequestObject,
) (RequestCodeResponseObject, error) {
	err := h.Accounts.RequestCode(ctx, request.Body.Email, string(request.Body.Language), getClientAddress(ctx))
	return RequestCode202Response{}, err
}

// SignUp implements POST /auth/signup.
func (h *Handlers) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	body := request.Body
	input := account.CodeInput{
		Email:       body.Email,
		Code:        body.Code,
		DisplayName: body.DisplayName,
		Language:    string(body.Language),
	}
	session, err := h.Accounts.SignUp(ctx, input, body.Password)
	return SignUp201JSONResponse(encodeSession(session)), err
}

// LogIn implements POST /auth/login.
func (h *Handlers) LogIn(ctx context.Context, request LogInRequestObject) (LogInResponseObject, error) {
	session, err := h.Accounts.LogIn(ctx, request.Body.Email, request.Body.Password, getClientAddress(ctx))
	return LogIn200JSONResponse(encodeSession(session)), err
}

// VerifyCode implements POST /auth/code/verify.
func (h *Handlers) VerifyCode(ctx context.Context, request VerifyCodeRequestObject) (VerifyCodeResponseObject, error) {
	body := request.Body
	session, err := h.Accounts.SignInWithCode(ctx, account.CodeInput{
		Email:       body.Email,
		Code:        body.Code,
		DisplayName: getOrZero(body.DisplayName),
		Language:    string(getOrZero(body.Language)),
	})
	return VerifyCode200JSONResponse(encodeSession(session)), err
}

// ResetPassword implements POST /auth/password/reset.
func (h *Handlers) ResetPassword(
	ctx context.Context, request ResetPasswordRequestObject,
) (ResetPasswordResponseObject, error) {
	session, err := h.Accounts.ResetPassword(ctx, request.Body.Email, request.Body.Code, request.Body.Password)
	return ResetPassword200JSONResponse(encodeSession(session)), err
}

// LogOut implements POST /auth/logout.
func (h *Handlers) LogOut(ctx context.Context, _ LogOutRequestObject) (LogOutResponseObject, error) {
	return LogOut204Response{}, h.Accounts.LogOut(ctx, getActor(ctx))
}
